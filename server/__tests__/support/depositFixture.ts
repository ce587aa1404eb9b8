import type { Order } from '@patiowright/core';
import { createOrder, getOrder, signUpUser, startCheckout, type ApiUser } from '../../../dev/apiClient';
import { completeSession, startStripeMock, type MockEvent, type MockSession, type StripeMock } from './stripeMock';
import { startTestServer, type TestServer } from './testServer';

export type StripeServer = { server: TestServer; stripe: StripeMock; stop: () => Promise<unknown> };

/** A submitted order whose checkout is open. */
export type Deposit = {
  user: ApiUser;
  order: Order;
  session: MockSession;
  /** Sends an event, by default about the session, and runs the jobs. */
  deliverEvent: (type: string, overrides?: Partial<MockEvent>) => Promise<void>;
  /** Changes the charge at Stripe, and delivers the event about it. */
  updateCharge: (eventType: string, changes: object) => Promise<void>;
  payByCard: () => Promise<void>;
  payByDebit: () => Promise<void>;
  reloadOrder: () => Promise<Order>;
};

export async function startStripeServer(): Promise<StripeServer> {
  const stripe = await startStripeMock();
  const server = await startTestServer({ integrations: { paymentProvider: stripe.provider } });
  return { server, stripe, stop: () => Promise.all([server.stop(), stripe.stop()]) };
}

export async function startDeposit({ server, stripe }: StripeServer): Promise<Deposit> {
  const user = await signUpUser(server.baseUrl, { plan: 'pro' });
  const order = await createOrder(user);
  await startCheckout(user, order.id);
  const [session] = stripe.listSessions(order.id);

  async function deliverEvent(type: string, overrides?: Partial<MockEvent>): Promise<void> {
    expect(await stripe.sendEvent(server.baseUrl, { type, object: { id: session.id }, ...overrides })).toBe(200);
    await server.runJobs();
  }

  function updateCharge(eventType: string, changes: object): Promise<void> {
    const { id, latest_charge: charge } = session.payment_intent;
    Object.assign(charge, changes);
    return deliverEvent(eventType, { object: { id: 'ch_1', payment_intent: id } });
  }

  function completeCheckout(intentStatus: 'succeeded' | 'processing'): Promise<void> {
    completeSession(session, intentStatus);
    return deliverEvent('checkout.session.completed');
  }

  return {
    user,
    order,
    session,
    deliverEvent,
    updateCharge,
    payByCard: () => completeCheckout('succeeded'),
    payByDebit: () => completeCheckout('processing'),
    reloadOrder: () => getOrder(user, order.id),
  };
}
