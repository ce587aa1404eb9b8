import {
  doRectanglesOverlap,
  estimateTextWidth,
  getLabelBounds,
  getPointBounds,
  getPrimitiveBounds,
  getRectangleCenter,
  LABEL_HEIGHT,
} from '../bounds';
import type { Label, Point2, Primitive, Rectangle } from '../types';
import { LABEL_GAP } from './distribute';
import { drawKeyCallouts } from './keyCallouts';
import { createKeyLabel, type KeyTarget } from './keyTarget';

/** Positions to try inside an item, as fractions of its width and height from its center. */
const INNER_OFFSETS: Point2[] = [0, -0.28, 0.28].flatMap(y => [0, -0.25, 0.25].map(x => ({ x, y })));

/**
 * Puts each key on or beside its item, clear of all lines and labels. If one key has no such position, all become
 * callouts, so that no leader line crosses a key.
 */
export function addKeyLabels(primitives: Primitive[], targets: KeyTarget[]): Primitive[] {
  const obstacles = primitives.flatMap(listObstacles);
  const targetAreas = targets.map(({ area }) => area);
  const labeled = [...primitives];

  for (const target of targets) {
    const isClear = (label: Label) => !overlapsAny(label, obstacles);
    const outerLabels = listOuterLabels(target).filter(label => !overlapsAny(label, targetAreas));
    const label = listInnerLabels(target).find(isClear) ?? outerLabels.find(isClear);
    if (!label) {
      return [...primitives, ...drawKeyCallouts(targets, getPrimitiveBounds(primitives))];
    }
    labeled.push(label);
    obstacles.push(getLabelBounds(label));
  }
  return labeled;
}

/** Returns the bounds of a label or a slab, whose fill would hide a key, or of each edge of any other shape. */
function listObstacles(primitive: Primitive): Rectangle[] {
  if (primitive.kind === 'label') {
    return [getLabelBounds(primitive)];
  }
  if (primitive.style === 'slab') {
    return [getPointBounds(primitive.points)];
  }
  const points = primitive.isClosed ? [...primitive.points, primitive.points[0]] : primitive.points;
  return points.slice(1).map((point, index) => getPointBounds([points[index], point]));
}

/** Includes a gap on both sides of `label`, since a key that is wedged between two knobs reads as part of them. */
function overlapsAny(label: Label, rectangles: Rectangle[]): boolean {
  const bounds = getLabelBounds(label);
  const paddedBounds = { ...bounds, minX: bounds.minX - LABEL_GAP, maxX: bounds.maxX + LABEL_GAP };
  return rectangles.some(rectangle => doRectanglesOverlap(rectangle, paddedBounds));
}

function listInnerLabels({ key, area }: KeyTarget): Label[] {
  const center = getRectangleCenter(area);
  return INNER_OFFSETS.map(offset =>
    createKeyLabel(key, {
      x: center.x + offset.x * (area.maxX - area.minX),
      y: center.y + offset.y * (area.maxY - area.minY),
    }),
  );
}

function listOuterLabels({ key, area }: KeyTarget): Label[] {
  const center = getRectangleCenter(area);
  const offsetX = (estimateTextWidth(key) + LABEL_GAP) / 2 + LABEL_GAP;
  const offsetY = (LABEL_HEIGHT + LABEL_GAP) / 2;
  return [
    createKeyLabel(key, { x: center.x, y: area.maxY + offsetY }),
    createKeyLabel(key, { x: center.x, y: area.minY - offsetY }),
    createKeyLabel(key, { x: area.maxX + offsetX, y: center.y }),
    createKeyLabel(key, { x: area.minX - offsetX, y: center.y }),
  ];
}
