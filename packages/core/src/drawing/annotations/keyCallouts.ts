import { estimateTextWidth, getRectangleCenter, LABEL_HEIGHT } from '../bounds';
import { createLine } from '../shapes';
import type { Primitive, Rectangle } from '../types';
import { distributeExtents } from './distribute';
import { createKeyLabel, type KeyTarget } from './keyTarget';

const CALLOUT_GAP = 6;

/** Puts each key in a row above or below `viewBounds`, whichever is nearer, with a leader line to its item. */
export function drawKeyCallouts(targets: KeyTarget[], viewBounds: Rectangle): Primitive[] {
  const upperTargets = targets.filter(({ area }) => getRectangleCenter(area).y < getRectangleCenter(viewBounds).y);
  const lowerTargets = targets.filter(target => !upperTargets.includes(target));
  return [...drawCalloutRow(upperTargets, viewBounds, 'minY'), ...drawCalloutRow(lowerTargets, viewBounds, 'maxY')];
}

function drawCalloutRow(targets: KeyTarget[], viewBounds: Rectangle, edge: 'minY' | 'maxY'): Primitive[] {
  const outwardSign = edge === 'minY' ? -1 : 1;
  const leaderEndY = viewBounds[edge] + outwardSign * CALLOUT_GAP;
  const callouts = targets
    .map(({ key, area }) => ({ key, area, center: getRectangleCenter(area).x, size: estimateTextWidth(key) }))
    .sort((first, second) => first.center - second.center);
  const centers = distributeExtents(callouts);

  return callouts.flatMap(({ key, area, center }, index) => [
    createLine('detail', [
      { x: center, y: area[edge] },
      { x: centers[index], y: leaderEndY },
    ]),
    createKeyLabel(key, { x: centers[index], y: leaderEndY + (outwardSign * LABEL_HEIGHT) / 2 }),
  ]);
}
