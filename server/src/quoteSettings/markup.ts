import type { AccountType } from '@patiowright/core';

/** A homeowner has no markup. It is removed on read, so a team that returns to contractor gets its markups back. */
export function getEffectiveMarkupPct(markupPct: number, accountType: AccountType | null): number {
  return accountType === 'homeowner' ? 0 : markupPct;
}

export function removeHomeownerMarkup<Rates extends { markupPct: number }>(
  rates: Rates,
  accountType: AccountType | null,
): Rates {
  return { ...rates, markupPct: getEffectiveMarkupPct(rates.markupPct, accountType) };
}
