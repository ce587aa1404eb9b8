import type { AccountType } from '@patiowright/core';

type Markup = { markupPct: number };

/** A homeowner has no markup. It is removed on read, so a team that returns to contractor gets its markups back. */
export function removeHomeownerMarkup<Rates extends Markup>(rates: Rates, accountType: AccountType | null): Rates {
  return accountType === 'homeowner' ? { ...rates, markupPct: 0 } : rates;
}

/** Returns the rates to store. A homeowner's write leaves the stored markup as it is. */
export function preserveHiddenMarkup<Rates extends Markup>(
  rates: Rates,
  storedRates: Markup,
  accountType: AccountType | null,
): Rates {
  return accountType === 'homeowner' ? { ...rates, markupPct: storedRates.markupPct } : rates;
}
