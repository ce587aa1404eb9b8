import { formatMoney, type PricedLine, type QuoteGroup } from '@patiowright/core';

export function formatLineAmount({ costCents, markedUpCents }: PricedLine | QuoteGroup, isClientView: boolean): string {
  return formatMoney(isClientView ? markedUpCents : costCents);
}
