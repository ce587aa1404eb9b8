import { clamp, type DrawingSize, type Point2, type Rectangle } from '@patiowright/core';

export type Zoom = {
  scale: number;
  /** The factor by which the frame has grown in height, from 1 to `scale`. */
  heightScale: number;
  /** How far the drawing's center is from the frame's center, in points. */
  offset: Point2;
};

export const NO_ZOOM: Zoom = { scale: 1, heightScale: 1, offset: { x: 0, y: 0 } };

const MAX_SCALE = 6;

/** Moves the drawing by `change`, but not so far that it leaves the frame. */
export function applyPan({ scale, heightScale, offset }: Zoom, change: Point2, frame: DrawingSize): Zoom {
  const maxOffsetX = (frame.width * (scale - 1)) / 2;
  const maxOffsetY = (frame.height * (scale - heightScale)) / 2;
  return {
    scale,
    heightScale,
    offset: {
      x: clamp(offset.x + change.x, -maxOffsetX, maxOffsetX),
      y: clamp(offset.y + change.y, -maxOffsetY, maxOffsetY),
    },
  };
}

/** Multiplies the scale by `scaleChange`, keeping the point of the drawing that is at `focus` in the frame there. */
export function applyPinch(zoom: Zoom, pinch: { scaleChange: number; focus: Point2 }, frame: DrawingSize): Zoom {
  const scale = clamp(zoom.scale * pinch.scaleChange, 1, MAX_SCALE);
  const growthRatio = scale / zoom.scale - 1;
  const change = {
    x: (frame.width / 2 + zoom.offset.x - pinch.focus.x) * growthRatio,
    y: ((frame.height * zoom.heightScale) / 2 + zoom.offset.y - pinch.focus.y) * growthRatio,
  };
  return applyPan({ ...zoom, scale, heightScale: Math.min(zoom.heightScale, scale) }, change, frame);
}

/** The factor that fits a drawing in `frameWidth`. A narrower drawing keeps its size. */
export function getFitScale({ minX, maxX }: Rectangle, frameWidth: number): number {
  return Math.min(1, frameWidth / (maxX - minX));
}

/** Zooming through the view box redraws the vectors, whereas a transform would enlarge a bitmap of them. */
export function getViewBox(bounds: Rectangle, { scale, heightScale, offset }: Zoom, frame: DrawingSize): string {
  const totalScale = scale * getFitScale(bounds, frame.width);
  const height = frame.height * heightScale;
  const minX = (bounds.minX + bounds.maxX) / 2 - (frame.width / 2 + offset.x) / totalScale;
  const minY = (bounds.minY + bounds.maxY) / 2 - (height / 2 + offset.y) / totalScale;
  return `${minX} ${minY} ${frame.width / totalScale} ${height / totalScale}`;
}
