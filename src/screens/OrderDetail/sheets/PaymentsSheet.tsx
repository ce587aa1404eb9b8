import { formatMoney } from '@patiowright/core';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ChargesCaption } from '../../../components/order/ChargesCaption';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import type { OrderSheetProps } from './types';

export function PaymentsSheet({ order, ...sheetProps }: OrderSheetProps) {
  const { amounts, manufacturer } = order;
  const paidShare = amounts.paidCents / amounts.manufacturerTotalCents;
  return (
    <Sheet {...sheetProps} title="Payments and balance" gap="medium">
      <Card isPadded>
        <Column gap="medium">
          <KeyValueRow label="Manufacturer total" value={formatMoney(amounts.manufacturerTotalCents)} />
          <KeyValueRow label="Paid so far" value={formatMoney(amounts.paidCents)} />
          <ProgressBar label="Share of the total paid" progress={Math.min(paidShare, 1)} />
          <KeyValueRow label="Balance owed" value={formatMoney(amounts.balanceCents)} isEmphasized />
          {order.status === 'submitted' && (
            <KeyValueRow label="Deposit" note="part of the balance" value={formatMoney(amounts.depositCents)} />
          )}
          <ChargesCaption charges={amounts} quoteTotalCents={order.totalCents} />
        </Column>
      </Card>
      {amounts.balanceCents > 0 && (
        <Banner tone="neutral" message={`${manufacturer.name} bills you directly for what’s left after the deposit.`} />
      )}
    </Sheet>
  );
}
