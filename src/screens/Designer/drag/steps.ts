import {
  clamp,
  createItemId,
  getSpanWidthIn,
  getUsableSpan,
  isTopMounted,
  PLUNGE_WIDTH_LIMITS,
  type DesignSpec,
  type PlaceableProduct,
  type Section,
  type Span,
} from '@patiowright/core';
import type { DragPosition } from '../../../scene/interaction/types';
import type { MovablePart, PlungePart } from '../parts';
import type { DragStep } from './DragController';

/** Without `offsetIn`, the product takes the first free position. */
type AddPosition = Omit<DragPosition, 'offsetIn'> & { offsetIn?: number };

/** Rounds `offsetIn` to the inch and keeps a footprint of `widthIn` clear of both ends of `section`. */
export function snapOffset(section: Section, offsetIn: number, widthIn: number): number {
  const { minX, maxX } = getUsableSpan(section);
  return Math.max(minX, Math.min(Math.round(offsetIn), maxX - widthIn));
}

export function createAddStep(
  spec: DesignSpec,
  product: PlaceableProduct,
  { side, ...position }: AddPosition,
): DragStep {
  const itemId = createItemId(spec);
  const sideHint = isTopMounted(product) ? 'front' : side;
  return {
    target: { kind: 'item', itemId },
    command: { type: 'addItem', itemId, productSku: product.sku, sideHint, ...position },
  };
}

/** The part keeps its section and its side unless `position` names others. */
export function createMoveStep(
  part: MovablePart,
  position: Pick<DragPosition, 'offsetIn'> & Partial<DragPosition>,
): DragStep {
  const { sectionId = part.section.id, offsetIn, side } = position;
  const { target } = part;
  if (part.kind === 'plunge') {
    return { target, command: { type: 'setPlunge', sectionId, plunge: { ...part.plunge, startIn: offsetIn } } };
  }
  return { target, command: { type: 'moveItem', itemId: part.id, sectionId, offsetIn, sideHint: side } };
}

export function createShiftStep(part: MovablePart, shiftIn: number): DragStep {
  const { section, box } = part;
  return createMoveStep(part, { offsetIn: snapOffset(section, box.minX + shiftIn, getSpanWidthIn(box)) });
}

export function createResizeStep(
  { target, section, box, plunge }: PlungePart,
  edge: keyof Span,
  shiftIn: number,
): DragStep {
  const usableSpan = getUsableSpan(section);
  const edgeX = Math.round(box[edge] + shiftIn);
  const startIn = edge === 'minX' ? clamp(edgeX, usableSpan.minX, box.maxX - PLUNGE_WIDTH_LIMITS.minIn) : box.minX;
  const endIn = edge === 'maxX' ? clamp(edgeX, box.minX + PLUNGE_WIDTH_LIMITS.minIn, usableSpan.maxX) : box.maxX;
  return {
    target,
    command: { type: 'setPlunge', sectionId: section.id, plunge: { ...plunge, startIn, widthIn: endIn - startIn } },
  };
}
