import { formatMoney } from '@patiowright/core';
import type { OrderRecord } from '../../../orders/orderRecords';
import { getNetDepositCents } from '../../../payments/paymentQueries';
import { Notice } from '../../../web/Notice';
import type { FormState } from '../../forms';
import { isDepositDisputed } from '../paymentProblems';
import { ConfirmationPage } from './ConfirmationPage';
import { NoteField } from './NoteField';

function describeDepositRefund({ payments, depositState }: OrderRecord): string {
  if (isDepositDisputed(payments)) {
    return 'The disputed deposit isn’t refunded here. The buyer’s bank decides who keeps it.';
  }
  if (depositState === 'refundFailed') {
    return 'An earlier refund failed, so the deposit isn’t refunded automatically.';
  }
  if (depositState === 'processing') {
    return 'The deposit is still processing, and is refunded if it clears.';
  }
  const refundCents = getNetDepositCents(payments);
  return refundCents > 0
    ? `The ${formatMoney(refundCents)} deposit is refunded to the card or account that paid it.`
    : 'There’s no deposit to refund.';
}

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
