import type { CheckoutSession, PaymentProvider } from '../integrations/payments/types';
import type { OrderRow } from '../orders/schema';
import type { PaymentRow } from './schema';

/** Whether the money of `payment`, once it is paid, must go back to the buyer. */
export function isRefundOwed(order: OrderRow, payment: PaymentRow): boolean {
  return order.status === 'cancelled' || !payment.isAccepted;
}

async function refundPayment(
  provider: PaymentProvider,
  payment: PaymentRow,
  paymentIntentId: string,
): Promise<CheckoutSession> {
  // Staff return the money of a failed refund by hand, so another attempt could pay it twice.
  const result = payment.hasRefundFailed ? 'rejected' : await provider.refundPayment(paymentIntentId);
  const session = await provider.getSession(payment.sessionId);
  // The provider keeps no record of a refund that it rejected.
  return result === 'rejected' && session.state === 'paid' ? { ...session, state: 'refundFailed' } : session;
}

/** Closes a session that the order no longer needs, or refunds money that it must not keep. Returns the new state. */
export async function reverseUnneededPayment(
  provider: PaymentProvider,
  { order, payment, session }: { order: OrderRow; payment: PaymentRow; session: CheckoutSession },
): Promise<CheckoutSession> {
  if (session.state === 'open' && order.status !== 'submitted') {
    // If the buyer pays first, this rejects, and the job's retry refunds the payment.
    await provider.expireSession(payment.sessionId);
    return provider.getSession(payment.sessionId);
  }
  const isRefundDue = session.state === 'paid' && isRefundOwed(order, payment);
  // The provider refuses to refund a disputed payment, since the bank has already taken it back.
  if (isRefundDue && session.paymentIntentId && !session.isDisputed) {
    return refundPayment(provider, payment, session.paymentIntentId);
  }
  return session;
}
