import { addPercent, floorToCent, roundToCent, sumCents } from './arithmetic';

/** Returns the price that the client sees for one product. */
export function applyMarkup(costCents: number, markupPct: number): number {
  return roundToCent(addPercent(costCents, markupPct));
}

/** Marks up each cost and rounds by the largest remainder method, so the results add up to the marked-up sum. */
export function allocateMarkup(costsCents: number[], markupPct: number): number[] {
  const shares = costsCents.map(costCents => {
    const exactCents = addPercent(costCents, markupPct);
    const floorCents = floorToCent(exactCents);
    return { floorCents, remainder: exactCents.minus(floorCents) };
  });
  const unallocatedCents =
    applyMarkup(sumCents(costsCents), markupPct) - sumCents(shares.map(share => share.floorCents));
  const sharesByRemainder = [...shares].sort((first, second) => second.remainder.cmp(first.remainder));
  const roundedUpShares = new Set(sharesByRemainder.slice(0, unallocatedCents));
  return shares.map(share => share.floorCents + (roundedUpShares.has(share) ? 1 : 0));
}
