import {
  createElevationProjection,
  getRearTopHeightIn,
  type DrawingSize,
  type ItemGeometry,
  type Projection,
  type Section,
  type SectionSide,
} from '@patiowright/core';
import { SPACING } from '../../../constants/layout';
import type { ElevationViewport } from './useElevationSize';

/** `width` and `height` are those of the scrolling content, in points. */
export type ElevationLayout = DrawingSize & {
  section: Section;
  side: SectionSide;
  viewport: ElevationViewport;
  isScrollable: boolean;
  /** From section inches to content points. */
  projection: Projection;
  /** The section inches that one point to the right covers. Negative on the back, which is mirrored. */
  inchesPerPoint: number;
};

type LayoutOptions = { side: SectionSide; geometries: ItemGeometry[]; viewport: ElevationViewport };

/** The y of the dimension line above the section. */
export const DIMENSION_LINE_Y = 14;

const PADDING = { top: 2 * DIMENSION_LINE_Y, bottom: SPACING.xsmall, side: SPACING.xxlarge };
/** A section up to this wide fits the viewport. A longer one keeps the scale and scrolls. */
const FITTED_WIDTH_IN = 108;
/** Room for a faucet, so that adding a sink does not rescale the drawing. */
const MIN_HEADROOM_IN = 11;

export function createElevationLayout(
  section: Section,
  { side, geometries, viewport }: LayoutOptions,
): ElevationLayout {
  const topIn = Math.max(
    section.heightIn + MIN_HEADROOM_IN,
    getRearTopHeightIn(section),
    ...geometries.map(({ bodyBox }) => bodyBox.maxY),
  );
  const scale = Math.min(
    (viewport.height - PADDING.top - PADDING.bottom) / topIn,
    (viewport.width - 2 * PADDING.side) / Math.min(section.widthIn, FITTED_WIDTH_IN),
  );
  const sectionWidth = section.widthIn * scale;
  const width = Math.max(viewport.width, Math.floor(sectionWidth + 2 * PADDING.side));
  const origin = { x: (width - sectionWidth) / 2, y: viewport.height - PADDING.bottom };
  const projectFromOrigin = createElevationProjection(section, side, scale);

  return {
    section,
    side,
    width,
    height: viewport.height,
    viewport,
    isScrollable: width > viewport.width,
    inchesPerPoint: (side === 'front' ? 1 : -1) / scale,
    projection(point) {
      const { x, y } = projectFromOrigin(point);
      return { x: origin.x + x, y: origin.y + y };
    },
  };
}

/** The values that determine `projection`. An edit rebuilds the layout, so a memoized drawing compares these. */
export function listProjectionInputs({ projection, inchesPerPoint }: ElevationLayout): number[] {
  const origin = projection({ x: 0, y: 0 });
  return [origin.x, origin.y, inchesPerPoint];
}

export function toSectionX({ projection, inchesPerPoint }: ElevationLayout, contentX: number): number {
  return (contentX - projection({ x: 0, y: 0 }).x) * inchesPerPoint;
}
