import express, { Router, type Response } from 'express';
import { randomUUID } from 'node:crypto';
import Stripe from 'stripe';
import { createStripeProvider } from '../../src/integrations/payments/stripeProvider';
import type { PaymentProvider } from '../../src/integrations/payments/types';
import { startMockServer } from './mockServer';

export type MockSession = ReturnType<typeof buildSession>;
export type MockEvent = { id?: string; type: string; object: object };
type RecordedRequest = { idempotencyKey: string | undefined; body: Record<string, unknown> };

export type StripeMock = {
  config: Parameters<typeof createStripeProvider>[0];
  /** The real adapter and SDK, pointed at the mock. */
  provider: PaymentProvider;
  /** Oldest first. A test acts as the buyer or the bank by changing a session. */
  listSessions: (orderId: string) => MockSession[];
  /** Posts a signed event to the server's webhook, and resolves with the status. */
  sendEvent: (
    serverUrl: string,
    event: MockEvent,
    signing?: { secret?: string; timestamp?: number },
  ) => Promise<number>;
  stop: () => Promise<void>;
};

function buildSession(request: RecordedRequest, amountCents: number) {
  const id = `cs_${randomUUID()}`;
  const refunds: (RecordedRequest & { status: string })[] = [];
  const charge = { refunded: false, amount_refunded: 0, disputed: false, refunds: { data: refunds } };
  return {
    id,
    url: `https://checkout.example.com/${id}`,
    status: 'open',
    payment_status: 'unpaid',
    amount_total: amountCents,
    currency: 'usd',
    payment_intent: { id: `pi_${randomUUID()}`, status: 'requires_payment_method', latest_charge: charge },
    /** Not a field of Stripe's. */
    mock: {
      request,
      isPaidDuringExpiry: false,
      isUnavailable: false,
      refundErrorStatus: 0,
      disputeStatus: 'needs_response',
    },
  };
}

export function completeSession(session: MockSession, intentStatus: Stripe.PaymentIntent.Status = 'succeeded'): void {
  session.status = 'complete';
  session.payment_status = intentStatus === 'succeeded' ? 'paid' : 'unpaid';
  session.payment_intent.status = intentStatus;
}

function sendError(response: Response, status: number): void {
  const type = status >= 500 ? 'api_error' : 'invalid_request_error';
  response.status(status).set('Stripe-Should-Retry', 'false').json({ error: { type } });
}

function createStripeRouter(sessions: MockSession[]): Router {
  const getSession = (id: string) =>
    sessions.filter(session => [session.id, session.payment_intent.id].includes(id))[0];
  const router = Router();

  router.post('/checkout/sessions', ({ body, headers }, response) => {
    const request = { body, idempotencyKey: String(headers['idempotency-key']) };
    const session = buildSession(request, Number(body.line_items[0].price_data.unit_amount));
    sessions.push(session);
    response.json(session);
  });

  router.get('/checkout/sessions/:id', (request, response) => {
    const session = getSession(request.params.id);
    const isExpanded = request.query['expand[0]'] === 'payment_intent.latest_charge.refunds';
    if (session.mock.isUnavailable) {
      sendError(response, 500);
    } else {
      response.json(isExpanded ? session : { ...session, payment_intent: session.payment_intent.id });
    }
  });

  router.post('/checkout/sessions/:id/expire', (request, response) => {
    const session = getSession(request.params.id);
    if (session.mock.isPaidDuringExpiry) {
      completeSession(session);
      sendError(response, 400);
    } else {
      session.status = 'expired';
      response.json(session);
    }
  });

  router.get('/disputes', (request, response) => {
    const { mock, amount_total: amount } = getSession(String(request.query.payment_intent));
    response.json({ object: 'list', has_more: false, data: [{ status: mock.disputeStatus, amount }] });
  });

  router.post('/refunds', ({ body, headers }, response) => {
    const session = getSession(body.payment_intent);
    if (session.mock.refundErrorStatus) {
      sendError(response, session.mock.refundErrorStatus);
      return;
    }
    const charge = session.payment_intent.latest_charge;
    charge.refunds.data.unshift({ body, idempotencyKey: String(headers['idempotency-key']), status: 'succeeded' });
    Object.assign(charge, { refunded: true, amount_refunded: session.amount_total });
    response.json({ status: 'succeeded' });
  });
  return router;
}

export async function startStripeMock(): Promise<StripeMock> {
  const sessions: MockSession[] = [];
  const app = express();
  app.use('/v1', express.urlencoded({ extended: true }), createStripeRouter(sessions));
  const { baseUrl, stop } = await startMockServer(app);
  const secret = `whsec_${randomUUID()}`;
  const config = { STRIPE_API_URL: baseUrl, STRIPE_SECRET_KEY: randomUUID(), STRIPE_WEBHOOK_SECRET: secret };

  return {
    config,
    provider: createStripeProvider(config),
    listSessions: orderId => sessions.filter(session => session.mock.request.body.client_reference_id === orderId),
    async sendEvent(serverUrl, { id = randomUUID(), type, object }, signing) {
      const payload = JSON.stringify({ id, object: 'event', type, data: { object } });
      const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret, ...signing });
      const headers = { 'Content-Type': 'application/json', 'Stripe-Signature': signature };
      const response = await fetch(`${serverUrl}/v1/webhooks/stripe`, { method: 'POST', headers, body: payload });
      return response.status;
    },
    stop,
  };
}
