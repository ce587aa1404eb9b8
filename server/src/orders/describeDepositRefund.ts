import { formatMoney } from '@patiowright/core';
import { getNetDepositCents, isDepositDisputed } from '../payments/paymentQueries';
import type { OrderRecord } from './orderRecords';

/** What a cancellation does with the deposit. Staff and the buyer read the same sentence. */
export function describeDepositRefund({ payments, depositState }: OrderRecord): string {
  if (isDepositDisputed(payments)) {
    return 'The disputed deposit isn’t refunded here. The bank decides who keeps it.';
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
