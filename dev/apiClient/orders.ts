import {
  ORDER_STEPS,
  type Checkout,
  type CreateDesignRequest,
  type Order,
  type OrderStatus,
  type OrderStep,
  type QuoteSettings,
  type SubmitOrderRequest,
} from '@patiowright/core';
import type { TestMethodId } from '../server/checkout/testMethods';
import { createDesign } from './designs';
import { createQuote } from './quotes';
import { createApiClient } from './request';
import type { ApiUser } from './users';

export function buildOrderRequest(quoteId: string, overrides: Partial<SubmitOrderRequest> = {}): SubmitOrderRequest {
  const shippingAddress = { name: 'Cedar Court HOA', address: '18 Cedar Court, Austin, TX', phone: '(512) 555-0118' };
  return { id: crypto.randomUUID(), quoteId, shippingAddress, note: null, ...overrides };
}

export function submitOrder(
  user: ApiUser,
  quoteId: string,
  overrides: Partial<SubmitOrderRequest> = {},
): Promise<Order> {
  return user.requestJson('POST', '/v1/orders', buildOrderRequest(quoteId, overrides));
}

/** Creates a design and its quote, and orders it. */
export async function createOrder(
  user: ApiUser,
  overrides: { design?: Partial<CreateDesignRequest>; settings?: Partial<QuoteSettings> } = {},
): Promise<Order> {
  const design = await createDesign(user, overrides.design);
  const quote = await createQuote(user, design.id, overrides.settings);
  return submitOrder(user, quote.id);
}

export function getOrder(user: ApiUser, orderId: string): Promise<Order> {
  return user.requestJson('GET', `/v1/orders/${orderId}`);
}

export function startCheckout(user: ApiUser, orderId: string): Promise<Checkout> {
  return user.requestJson('POST', `/v1/orders/${orderId}/checkout`);
}

/** Pays on the fake checkout page. The order reflects the payment when this resolves, even if no worker runs. */
export async function payDeposit(user: ApiUser, orderId: string, method: TestMethodId = 'card'): Promise<void> {
  const { checkoutUrl } = await startCheckout(user, orderId);
  await createApiClient(checkoutUrl).requestJson('POST', '', { method });
  // Opening checkout again makes the server reconcile the first session before it refuses.
  await user.request('POST', `/v1/orders/${orderId}/checkout`);
}

/** Advances the order by one step or cancels it, as the manufacturer's staff would. */
export async function setOrderStatus(
  user: ApiUser,
  orderId: string,
  change: { status: OrderStatus; note?: string },
): Promise<void> {
  await user.requestJson('PUT', `/dev/orders/${orderId}/status`, change);
}

export async function setOrderShipDate(user: ApiUser, orderId: string, shipDate: string): Promise<void> {
  await user.requestJson('PUT', `/dev/orders/${orderId}/ship-date`, { shipDate });
}

/** Takes a submitted order through every step up to `status`. */
export async function progressOrder(
  user: ApiUser,
  orderId: string,
  { status, notes = {} }: { status: OrderStep; notes?: Partial<Record<OrderStatus, string>> },
): Promise<void> {
  for (const step of ORDER_STEPS.slice(1, ORDER_STEPS.indexOf(status) + 1)) {
    if (step === 'depositPaid') {
      await payDeposit(user, orderId);
    } else {
      await setOrderStatus(user, orderId, { status: step, note: notes[step] });
    }
  }
}
