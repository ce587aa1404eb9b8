import type { ServerContext } from '../context';
import { PAYMENT_CURRENCY, type CheckoutSession } from '../integrations/payments/types';
import { callProvider } from '../integrations/providerCalls';
import { changeOrderStatus } from '../orders/changeOrderStatus';
import type { OrderRow } from '../orders/schema';
import { updatePayment } from './paymentQueries';
import { runPaymentTransaction } from './paymentTransaction';
import { isRefundOwed, reverseUnneededPayment } from './reversePayment';
import type { PaymentRow } from './schema';

export type PaymentKey = Pick<PaymentRow, 'id' | 'orderId'>;

function isDueDeposit(order: OrderRow, payment: PaymentRow, session: CheckoutSession): boolean {
  const isAmountCorrect = session.amountCents === payment.amountCents && session.currency === PAYMENT_CURRENCY;
  return order.status === 'submitted' && session.state === 'paid' && isAmountCorrect;
}

/**
 * Applies the provider's current state of a payment to its order. This is the only code that sets `depositPaid`.
 * It reads nothing from the event that caused it, so repeated and reordered events are harmless.
 */
export function reconcilePayment(context: ServerContext, key: PaymentKey): Promise<void> {
  return runPaymentTransaction(context, key.orderId, async (transaction, order) => {
    const payment = order.payments.find(({ id }) => id === key.id);
    if (!payment) {
      throw new Error(`Payment not found: paymentId=${key.id}, orderId=${key.orderId}`);
    }
    let session = await callProvider(transaction, 'paymentProvider', provider =>
      provider.getSession(payment.sessionId),
    );
    if (isDueDeposit(order, payment, session)) {
      await updatePayment(transaction, payment.id, { isAccepted: true });
      await changeOrderStatus(transaction, order, { status: 'depositPaid' });
    } else {
      session = await callProvider(transaction, 'paymentProvider', provider =>
        reverseUnneededPayment(provider, { order, payment, session }),
      );
    }
    const { state, paymentIntentId, refundedCents, isDisputed } = session;
    const hasRefundFailed = payment.hasRefundFailed || (state === 'refundFailed' && isRefundOwed(order, payment));
    await updatePayment(transaction, payment.id, {
      state,
      paymentIntentId,
      refundedCents,
      isDisputed,
      hasRefundFailed,
    });
  });
}
