import { formatMoney, formatPercent, type QuoteSettings, type QuoteTotals } from '@patiowright/core';
import { useIsContractor } from '../../hooks/useIsContractor';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { KeyValueRow } from '../KeyValueRow';
import { useClientView } from './useClientView';

type PriceBreakdownProps = {
  totals: QuoteTotals;
  /** Adds the percents and the payments, for a screen that does not show the percents as fields. */
  rates?: QuoteSettings;
};

export function PriceBreakdown({ totals, rates }: PriceBreakdownProps) {
  const isContractor = useIsContractor();
  const { isClientView } = useClientView();
  const { lineSumCents, subtotalCents, taxCents, totalCents, depositCents } = totals;
  const markupCents = subtotalCents - lineSumCents;

  return (
    <Card isPadded>
      <KeyValueRow label="Items" value={formatMoney(isClientView ? subtotalCents : lineSumCents)} />
      {!isClientView && (isContractor || markupCents !== 0) && (
        <KeyValueRow
          label="Markup"
          note={rates ? formatPercent(rates.markupPct) : 'not on the PDF'}
          value={formatMoney(markupCents)}
        />
      )}
      <KeyValueRow label="Tax" note={rates && formatPercent(rates.taxPct)} value={formatMoney(taxCents)} />
      {rates && (
        <>
          <KeyValueRow label="Total" value={formatMoney(totalCents)} isEmphasized />
          <Divider />
          <KeyValueRow
            label="Deposit"
            note={rates.fixedDepositCents ? undefined : formatPercent(rates.depositPct)}
            value={formatMoney(depositCents)}
          />
          <KeyValueRow label="Balance" value={formatMoney(totalCents - depositCents)} />
        </>
      )}
    </Card>
  );
}
