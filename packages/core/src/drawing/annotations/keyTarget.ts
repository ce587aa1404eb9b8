import type { Label, Point2, Rectangle } from '../types';

/** `area` is the item's outline in drawing coordinates. */
export type KeyTarget = { key: string; area: Rectangle };

export function createKeyLabel(text: string, center: Point2): Label {
  return { kind: 'label', style: 'key', text, center, isVertical: false };
}
