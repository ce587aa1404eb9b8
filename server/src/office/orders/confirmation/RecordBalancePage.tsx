import { formatMoney } from '@patiowright/core';
import type { OrderRecord } from '../../../orders/orderRecords';
import { ConfirmationPage } from './ConfirmationPage';

export function RecordBalancePage({ order }: { order: OrderRecord }) {
  const { balanceCents } = order.amounts;
  return (
    <ConfirmationPage
      order={order}
      action="balance"
      submitButton={{ label: 'Record balance' }}
      hiddenFields={{ balanceCents: String(balanceCents) }}
    >
      <p>
        Confirm that you’ve received <strong>{formatMoney(balanceCents)}</strong>. The buyer then sees the order as paid
        in full. This can’t be undone.
      </p>
    </ConfirmationPage>
  );
}
