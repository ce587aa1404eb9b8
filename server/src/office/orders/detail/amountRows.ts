import type { PaymentState } from '../../../integrations/payments/types';
import { getDueManualRefund } from '../../../orders/manualRefund';
import type { OrderRecord } from '../../../orders/orderRecords';
import { getTotalRefundCents, getUnrefundedCents, isDepositDisputed } from '../../../payments/paymentQueries';
import type { PaymentRow } from '../../../payments/schema';

type AmountRow = { label: string; amountCents: number };

const RECEIVED_STATES: PaymentState[] = ['paid', 'refundPending', 'refunded', 'refundFailed'];

function sumCents(payments: PaymentRow[], getCents: (payment: PaymentRow) => number): number {
  return payments.reduce((sum, payment) => sum + getCents(payment), 0);
}

/** Money that the bank or Stripe is settling. Staff must not refund it a second time. */
function listUnsettledRows(payments: PaymentRow[]): AmountRow[] {
  const disputedPayments = payments.filter(payment => payment.isDisputed);
  const pendingPayments = payments.filter(payment => !payment.isDisputed && payment.state === 'refundPending');
  return [
    { label: 'In dispute', amountCents: sumCents(disputedPayments, getUnrefundedCents) },
    { label: 'On its way', amountCents: sumCents(pendingPayments, getUnrefundedCents) },
  ].filter(row => row.amountCents > 0);
}

function listRefundRows(order: OrderRecord): AmountRow[] {
  const payments = order.payments.filter(payment => RECEIVED_STATES.includes(payment.state));
  const balanceRefundCents = order.isBalanceRefunded ? order.balanceReceivedCents : 0;
  return [
    { label: 'Paid', amountCents: sumCents(payments, payment => payment.amountCents) + order.balanceReceivedCents },
    { label: 'Refunded', amountCents: sumCents(payments, getTotalRefundCents) + balanceRefundCents },
    ...listUnsettledRows(payments),
    { label: 'Left to refund', amountCents: getDueManualRefund(order).totalCents },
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
