import { lerp } from '@patiowright/core';
import type { Bounds } from '../../mesh/types';

/** A vertical rectangle, as seen from the front. */
type FrontArea = Omit<Bounds, 'back' | 'front'>;

/** A horizontal rectangle at height `top`. */
export type Deck = Omit<Bounds, 'bottom'>;

/** Returns the centers of `count` equal divisions of the range from `start` to `end`. */
export function listDivisionCenters(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => lerp(start, end, (index + 0.5) / count));
}

export function insetFrontArea({ left, right, bottom, top }: FrontArea, insetIn: number): FrontArea {
  return { left: left + insetIn, right: right - insetIn, bottom: bottom + insetIn, top: top - insetIn };
}

export function insetDeck({ left, right, back, front, top }: Deck, insetIn: number): Deck {
  return { left: left + insetIn, right: right - insetIn, back: back + insetIn, front: front - insetIn, top };
}

/** Returns the four strips of `widthIn` that run along the inside of the edges of `area`. */
export function listBorderStrips(area: Deck, widthIn: number): Deck[] {
  return [
    { ...area, right: area.left + widthIn },
    { ...area, left: area.right - widthIn },
    { ...area, front: area.back + widthIn },
    { ...area, back: area.front - widthIn },
  ];
}
