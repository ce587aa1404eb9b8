import Big from 'big.js';
import { addPercent, roundToCent, sumCents, getPercentOf } from './arithmetic';
import type { QuoteLine } from './lines';
import type { QuoteSettings } from './settings';

type LinePrice = Pick<QuoteLine, 'qty' | 'unitCents'>;
type QuoteRates = Pick<QuoteSettings, 'markupPct' | 'taxPct' | 'depositPct' | 'fixedDepositCents'>;

export type QuoteTotals = {
  /** The lines before markup. */
  lineSumCents: number;
  /** The lines with markup. */
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
  depositCents: number;
};

export function calculateLineCents({ qty, unitCents }: LinePrice): number {
  return roundToCent(Big(unitCents).times(qty));
}

export function calculateQuoteTotals(lines: LinePrice[], rates: QuoteRates): QuoteTotals {
  const lineSumCents = sumCents(lines.map(calculateLineCents));
  const unroundedSubtotalCents = addPercent(lineSumCents, rates.markupPct);
  const subtotalCents = roundToCent(unroundedSubtotalCents);
  const totalCents = roundToCent(addPercent(unroundedSubtotalCents, rates.taxPct));
  const depositCents = rates.fixedDepositCents ?? roundToCent(getPercentOf(totalCents, rates.depositPct));
  return {
    lineSumCents,
    subtotalCents,
    taxCents: totalCents - subtotalCents,
    totalCents,
    depositCents: Math.min(depositCents, totalCents),
  };
}
