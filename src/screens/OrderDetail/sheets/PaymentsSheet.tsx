import { formatMoney } from '@patiowright/core';
import { Banner } from '../../../components/Banner';
import { Divider } from '../../../components/Divider';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ChargesCaption } from '../../../components/order/ChargesCaption';
import { Sheet } from '../../../components/Sheet';
import type { OrderSheetProps } from './types';

export function PaymentsSheet({ order, ...sheetProps }: OrderSheetProps) {
  const { amounts, manufacturer } = order;
  return (
    <Sheet {...sheetProps} title="Payments and balance" gap="medium">
      <KeyValueRow label="Manufacturer total" value={formatMoney(amounts.manufacturerTotalCents)} />
      <KeyValueRow label="Paid so far" value={formatMoney(amounts.paidCents)} />
      <Divider />
      <KeyValueRow label="Balance owed" value={formatMoney(amounts.balanceCents)} isEmphasized />
      {order.status === 'submitted' && (
        <KeyValueRow label="Deposit" note="part of the balance" value={formatMoney(amounts.depositCents)} />
      )}
      <ChargesCaption charges={amounts} quoteTotalCents={order.totalCents} />
      {amounts.balanceCents > 0 && (
        <Banner tone="neutral" message={`${manufacturer.name} bills you directly for what’s left after the deposit.`} />
      )}
    </Sheet>
  );
}
