import { formatMoney } from '@patiowright/core';
import type { OrderRecord } from '../../../orders/orderRecords';
import { ConfirmationPage } from './ConfirmationPage';

export function RecordRefundPage({ order, refundCents }: { order: OrderRecord; refundCents: number }) {
  return (
    <ConfirmationPage
      order={order}
      action="refund"
      submitButton={{ label: 'Record refund' }}
      hiddenFields={{ refundCents: String(refundCents) }}
    >
      <p>
        Confirm that you’ve returned <strong>{formatMoney(refundCents)}</strong> to the buyer. Recording it sends no
        money, and can’t be undone.
      </p>
    </ConfirmationPage>
  );
}
