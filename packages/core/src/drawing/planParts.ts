import type { PlanOutline } from '../geometry';
import { drawAreaNote } from './annotations/areaNote';
import { scalePlanRectangle } from './scale';
import { createRectangle } from './shapes';
import type { Primitive, ShapeStyle } from './types';

export type PlanPart = Omit<PlanOutline, 'sectionId'>;

const PART_APPEARANCES: Record<PlanPart['kind'], { style: ShapeStyle; note?: string }> = {
  section: { style: 'structure' },
  corner: { style: 'structure', note: 'Corner' },
  bar: { style: 'recess', note: 'Raised bar' },
  overhang: { style: 'detail', note: 'Overhang' },
  backsplash: { style: 'slab' },
};

/** Draws a part of the structure as seen from above. */
export function drawPlanPart(part: PlanPart, scale: number): Primitive[] {
  const { style, note } = PART_APPEARANCES[part.kind];
  const area = scalePlanRectangle(part, scale);
  return [createRectangle(style, area), ...(note ? drawAreaNote(note, area) : [])];
}
