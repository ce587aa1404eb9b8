import type { ServerContext } from '../context';
import { PAYMENT_CURRENCY, type CheckoutSession } from '../integrations/payments/types';
import { changeOrderStatus } from '../orders/changeOrderStatus';
import { runWithOrderLock } from '../orders/orderRecords';
import type { OrderRow } from '../orders/schema';
import { updatePayment } from './paymentQueries';
import type { PaymentRow } from './schema';

export type PaymentKey = Pick<PaymentRow, 'id' | 'orderId'>;

function isDueDeposit(order: OrderRow, payment: PaymentRow, session: CheckoutSession): boolean {
  const isAmountCorrect = session.amountCents === payment.amountCents && session.currency === PAYMENT_CURRENCY;
  return order.status === 'submitted' && session.state === 'paid' && isAmountCorrect;
}

/** Closes a session that the order no longer needs, or refunds money that it must not keep. Returns the new state. */
async function reverseUnneededPayment(
  { integrations: { paymentProvider } }: ServerContext,
  { order, payment, session }: { order: OrderRow; payment: PaymentRow; session: CheckoutSession },
): Promise<CheckoutSession> {
  if (session.state === 'open' && order.status !== 'submitted') {
    // If the buyer pays first, this rejects, and the job's retry refunds the payment.
    await paymentProvider.expireSession(payment.sessionId);
    return paymentProvider.getSession(payment.sessionId);
  }
  const isRefundDue = session.state === 'paid' && (order.status === 'cancelled' || !payment.isAccepted);
  // The provider refuses to refund a disputed payment, since the bank has already taken it back.
  if (isRefundDue && session.paymentIntentId && !session.isDisputed) {
    await paymentProvider.refundPayment(session.paymentIntentId);
    return paymentProvider.getSession(payment.sessionId);
  }
  return session;
}

/**
 * Applies the provider's current state of a payment to its order. This is the only code that sets `depositPaid`.
 * It reads nothing from the event that caused it, so repeated and reordered events are harmless.
 */
export function reconcilePayment(context: ServerContext, key: PaymentKey): Promise<void> {
  return runWithOrderLock(context, key.orderId, async (transaction, order) => {
    const payment = order.payments.find(({ id }) => id === key.id);
    if (!payment) {
      throw new Error(`Payment not found: paymentId=${key.id}, orderId=${key.orderId}`);
    }
    let session = await transaction.integrations.paymentProvider.getSession(payment.sessionId);
    if (isDueDeposit(order, payment, session)) {
      await updatePayment(transaction, payment.id, { isAccepted: true });
      await changeOrderStatus(transaction, order, { status: 'depositPaid' });
    } else {
      session = await reverseUnneededPayment(transaction, { order, payment, session });
    }
    const { state, paymentIntentId, refundedCents, isDisputed } = session;
    await updatePayment(transaction, payment.id, { state, paymentIntentId, refundedCents, isDisputed });
  });
}
