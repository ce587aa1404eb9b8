import type { AccountType } from '@patiowright/core';

/** A homeowner has no markup. It is removed on read, so a team that returns to contractor gets its markups back. */
export function removeHomeownerMarkup<Rates extends { markupPct: number }>(
  rates: Rates,
  accountType: AccountType | null,
): Rates {
  return accountType === 'homeowner' ? { ...rates, markupPct: 0 } : rates;
}
