import { formatMoney } from '@patiowright/core';
import type { OrderRecord } from '../../orders/orderRecords';
import type { PaymentRow } from '../../payments/schema';

const STRIPE_PAYMENTS_URL = 'https://dashboard.stripe.com/payments';

type PaymentProblem = { title: string; message: string; stripeUrl?: string };

function findPaymentProblem(order: OrderRecord, payment: PaymentRow): PaymentProblem | undefined {
  const amount = formatMoney(payment.amountCents);
  const stripeUrl = `${STRIPE_PAYMENTS_URL}/${payment.paymentIntentId}`;
  if (payment.isDisputed) {
    return { title: 'Payment disputed', message: `The buyer’s bank disputes ${amount}.`, stripeUrl };
  }
  if (payment.state === 'refundFailed') {
    return {
      title: 'Refund failed',
      message: `${amount} didn’t reach the buyer, so return it another way.`,
      stripeUrl,
    };
  }
  // The refund of a cancelled order or of a second payment is routine.
  if (payment.isAccepted && payment.refundedCents > 0 && order.status !== 'cancelled') {
    return {
      title: 'Deposit refunded',
      message: `${formatMoney(payment.refundedCents)} was refunded in Stripe. It no longer counts as paid.`,
      stripeUrl,
    };
  }
  return undefined;
}

/** What staff must follow up outside the back office. */
export function listPaymentProblems(order: OrderRecord): PaymentProblem[] {
  const problems = order.payments.flatMap(payment => findPaymentProblem(order, payment) ?? []);
  if (order.status === 'cancelled' && order.balanceReceivedCents > 0) {
    problems.push({
      title: 'Manual refund',
      message: `The ${formatMoney(order.balanceReceivedCents)} balance was paid outside the app. Return it the same way.`,
    });
  }
  return problems;
}
