import { formatMoney } from '@patiowright/core';
import { describeDepositRefund } from '../../../orders/describeDepositRefund';
import type { OrderRecord } from '../../../orders/orderRecords';
import { Notice } from '../../../web/Notice';
import type { FormState } from '../../forms';
import { ConfirmationPage } from './ConfirmationPage';
import { NoteField } from './NoteField';

export function CancelOrderPage({ order, form }: { order: OrderRecord; form?: FormState }) {
  return (
    <ConfirmationPage order={order} action="cancel" submitButton={{ label: 'Cancel order', variant: 'destructive' }}>
      <p>{describeDepositRefund(order)} The buyer is notified. This can’t be undone.</p>
      {order.balanceReceivedCents > 0 && (
        <Notice tone="warning">
          The {formatMoney(order.balanceReceivedCents)} balance was paid outside the app, so you’ll need to return it
          yourself.
        </Notice>
      )}
      <NoteField form={form} />
    </ConfirmationPage>
  );
}
