import { formatMoney } from '@patiowright/core';
import { getDueManualRefund } from '../../orders/manualRefund';
import type { OrderRecord } from '../../orders/orderRecords';
import { getTotalRefundCents, getUnrefundedCents, isRefundedManually } from '../../payments/paymentQueries';
import { isRefundOwed } from '../../payments/reversePayment';
import type { PaymentRow } from '../../payments/schema';

const STRIPE_PAYMENTS_URL = 'https://dashboard.stripe.com/payments';

type PaymentProblem = { title: string; message: string; stripeUrl?: string };

function describeFailedRefund(order: OrderRecord, payment: PaymentRow): string {
  // A refund from Stripe's dashboard can be partial, and the payment does not record its amount once it has failed.
  return isRefundOwed(order, payment)
    ? `${formatMoney(getUnrefundedCents(payment))} didn’t reach the buyer, so return it another way.`
    : 'A refund made in Stripe didn’t reach the buyer. It counts as paid until you refund it there again.';
}

function findPaymentProblem(order: OrderRecord, payment: PaymentRow): PaymentProblem | undefined {
  const stripeUrl = `${STRIPE_PAYMENTS_URL}/${payment.paymentIntentId}`;
  if (payment.isDisputed) {
    return {
      title: 'Payment disputed',
      message: `The buyer’s bank disputes ${formatMoney(payment.amountCents)}.`,
      stripeUrl,
    };
  }
  const excessCents = getTotalRefundCents(payment) - payment.amountCents;
  if (payment.manualRefundCents > 0 && excessCents > 0) {
    const message = `${formatMoney(excessCents)} was returned both manually and in Stripe.`;
    return { title: 'Refunded twice', message, stripeUrl };
  }
  if (payment.state === 'refundFailed' && !isRefundedManually(payment)) {
    return { title: 'Refund failed', message: describeFailedRefund(order, payment), stripeUrl };
  }
  // The refund of a cancelled order or of a second payment is routine.
  if (payment.isAccepted && payment.refundedCents > 0 && order.status !== 'cancelled') {
    return {
      title: 'Deposit refunded',
      message: `${formatMoney(payment.refundedCents)} went back to the buyer through Stripe. It no longer counts as paid.`,
      stripeUrl,
    };
  }
  return undefined;
}

/** What staff must follow up outside the back office. */
export function listPaymentProblems(order: OrderRecord): PaymentProblem[] {
  const problems = order.payments.flatMap(payment => findPaymentProblem(order, payment) ?? []);
  const { balanceCents } = getDueManualRefund(order);
  if (balanceCents > 0) {
    problems.push({
      title: 'Manual refund',
      message: `The ${formatMoney(balanceCents)} balance was paid outside the app. Return it the same way.`,
    });
  }
  return problems;
}
