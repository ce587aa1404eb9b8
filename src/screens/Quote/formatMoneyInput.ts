import { formatMoney } from '@patiowright/core';

/** Formats an amount for a field that shows the sign and the currency itself: `1,250.50`. */
export function formatMoneyInput(cents: number): string {
  return formatMoney(Math.abs(cents)).replace('$', '');
}
