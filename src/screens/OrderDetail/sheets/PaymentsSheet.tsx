import { formatMoney } from '@patiowright/core';
import { Divider } from '../../../components/Divider';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ChargesCaption } from '../../../components/order/ChargesCaption';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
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
        <KeyValueRow label="Of which deposit" value={formatMoney(amounts.depositCents)} />
      )}
      {amounts.balanceCents > 0 && (
        <Text variant="caption" color="textSecondary">
          {`You pay the deposit here. ${manufacturer.name} bills you directly for the rest.`}
        </Text>
      )}
      <ChargesCaption charges={amounts} quoteTotalCents={order.totalCents} />
    </Sheet>
  );
}
