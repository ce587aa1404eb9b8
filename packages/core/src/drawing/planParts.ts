import type { PlanOutline, PlanRectangle } from '../geometry';
import { drawAreaNote } from './annotations/areaNote';
import { scalePlanRectangle } from './scale';
import { createRectangle } from './shapes';
import type { Primitive, ShapeStyle } from './types';

export type PlanPart = PlanRectangle & { kind: PlanOutline['kind'] | 'plunge' };

/** In painting order. */
const PART_LAYERS: { kind: PlanPart['kind']; style: ShapeStyle; note?: string }[] = [
  { kind: 'section', style: 'structure' },
  { kind: 'corner', style: 'structure', note: 'Corner' },
  { kind: 'plunge', style: 'recess' },
  { kind: 'bar', style: 'recess', note: 'Raised bar' },
  { kind: 'overhang', style: 'detail', note: 'Overhang' },
  { kind: 'backsplash', style: 'slab' },
];

/** Draws the parts of the structure as seen from above. */
export function drawPlanParts(parts: PlanPart[], scale: number): Primitive[] {
  return PART_LAYERS.flatMap(({ kind, style, note }) =>
    parts
      .filter(part => part.kind === kind)
      .map(part => scalePlanRectangle(part, scale))
      .flatMap(area => [createRectangle(style, area), ...(note ? drawAreaNote(note, area) : [])]),
  );
}
