import type { OrderRecord } from '../../../orders/orderRecords';
import { getNetDepositCents, isDepositDisputed } from '../../../payments/paymentQueries';

type AmountRow = { label: string; amountCents: number };

/** The deposit while the bank or Stripe is settling it. Staff must not refund it a second time. */
function findUnsettledDeposit({ payments, depositState }: OrderRecord): AmountRow | undefined {
  const amountCents = getNetDepositCents(payments);
  if (isDepositDisputed(payments)) {
    return { label: 'In dispute', amountCents };
  }
  return depositState === 'refundPending' ? { label: 'On its way', amountCents } : undefined;
}

function listRefundRows(order: OrderRecord): AmountRow[] {
  const { paidCents } = order.amounts;
  const depositCents = order.payments.find(payment => payment.isAccepted)?.amountCents ?? 0;
  const receivedCents = depositCents + order.balanceReceivedCents;
  const unsettledDeposit = findUnsettledDeposit(order);
  return [
    { label: 'Paid', amountCents: receivedCents },
    { label: 'Refunded', amountCents: receivedCents - paidCents },
    ...(unsettledDeposit ? [unsettledDeposit] : []),
    { label: 'Left to refund', amountCents: paidCents - (unsettledDeposit?.amountCents ?? 0) },
  ];
}

export function listAmountRows(order: OrderRecord): AmountRow[] {
  if (order.status === 'cancelled') {
    return listRefundRows(order);
  }
  const { manufacturerTotalCents, paidCents, balanceCents } = order.amounts;
  return [
    { label: 'Manufacturer total', amountCents: manufacturerTotalCents },
    { label: isDepositDisputed(order.payments) ? 'Paid, deposit in dispute' : 'Paid', amountCents: paidCents },
    { label: 'Balance', amountCents: balanceCents },
  ];
}
