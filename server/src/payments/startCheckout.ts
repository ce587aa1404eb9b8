import { buildCheckoutReturnUrl, canPayDeposit, type Checkout } from '@patiowright/core';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { callProvider } from '../integrations/providerCalls';
import { getOrderRecord, type OrderRecord } from '../orders/orderRecords';
import { runPaymentTransaction } from './paymentTransaction';
import { reconcilePayment } from './reconcilePayment';
import { payments, type PaymentRow } from './schema';

function findOpenPayment(order: OrderRecord): PaymentRow | undefined {
  return order.payments.find(payment => payment.state === 'open');
}

async function createPayment(transaction: ServerContext, caller: Caller, order: OrderRecord): Promise<PaymentRow> {
  const paymentId = randomUUID();
  const link = { teamId: caller.teamId, orderId: order.id };
  const charge = { orderId: order.id, amountCents: order.amounts.depositCents };
  const checkoutRequest = {
    ...charge,
    paymentId,
    description: `Deposit for order ${order.number}`,
    customerEmail: order.buyer.email,
    successUrl: buildCheckoutReturnUrl(caller.origin, link, 'completed'),
    cancelUrl: buildCheckoutReturnUrl(caller.origin, link, 'cancelled'),
  };
  const session = await callProvider(transaction, 'paymentProvider', provider =>
    provider.createSession(checkoutRequest),
  );
  const [payment] = await transaction.database
    .insert(payments)
    .values({ id: paymentId, ...charge, ...session, state: 'open', createdAt: transaction.clock.getCurrentTime() })
    .returning();
  return payment;
}

/** An order has at most one open session, so opening checkout twice cannot charge twice. No plan is required. */
export async function startCheckout(context: ServerContext, caller: Caller, orderId: string): Promise<Checkout> {
  const earlierPayment = findOpenPayment(await getOrderRecord(context, orderId, caller.teamId));
  if (earlierPayment) {
    // The session may have been paid or have expired, with its webhook still under way.
    await reconcilePayment(context, earlierPayment);
  }
  return runPaymentTransaction(context, orderId, async (transaction, order) => {
    if (!canPayDeposit(order)) {
      const message = `No deposit is due: orderId=${orderId}, status=${order.status}, depositState=${order.depositState}`;
      throw new ApiError({ code: 'depositNotDue' }, message);
    }
    const { checkoutUrl } = findOpenPayment(order) ?? (await createPayment(transaction, caller, order));
    return { checkoutUrl };
  });
}
