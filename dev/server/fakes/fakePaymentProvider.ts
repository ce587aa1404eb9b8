import { InvalidRequestError, NotFoundError } from '../../../server/src/http/ApiError';
import {
  PAYMENT_CURRENCY,
  type CheckoutRequest,
  type CheckoutSession,
  type PaymentEvent,
  type PaymentProvider,
  type PaymentState,
} from '../../../server/src/integrations/payments/types';
import type { PaymentRow } from '../../../server/src/payments/schema';

export type FakePaymentProvider = PaymentProvider & {
  getRequest: (sessionId: string) => CheckoutRequest;
  /** Acts as the buyer or the bank, and returns the event that the provider would send. */
  setSessionState: (sessionId: string, state: PaymentState) => PaymentEvent;
  /** Rebuilds the sessions of an earlier run of the server. The unpaid ones expire, since their pages are lost. */
  restoreSessions: (storedPayments: PaymentRow[]) => void;
};

function getBySessionId<Value>(values: Map<string, Value>, sessionId: string): Value {
  const value = values.get(sessionId);
  if (!value) {
    throw new NotFoundError(`Checkout session not found: sessionId=${sessionId}`);
  }
  return value;
}

export function createFakePaymentProvider(): FakePaymentProvider {
  const requests = new Map<string, CheckoutRequest>();
  const sessions = new Map<string, CheckoutSession>();

  // A session's payment intent has the session's id.
  function storeSession(sessionId: string, state: PaymentState, amountCents: number): void {
    const refundedCents = state === 'refunded' ? amountCents : 0;
    const amounts = { amountCents, refundedCents, currency: PAYMENT_CURRENCY };
    sessions.set(sessionId, { state, ...amounts, paymentIntentId: sessionId, isDisputed: false });
  }

  function setSessionState(sessionId: string, state: PaymentState): PaymentEvent {
    storeSession(sessionId, state, getBySessionId(sessions, sessionId).amountCents ?? 0);
    return { eventId: crypto.randomUUID(), objectId: sessionId };
  }

  return {
    async createSession(request) {
      const sessionId = request.paymentId;
      requests.set(sessionId, request);
      storeSession(sessionId, 'open', request.amountCents);
      return { sessionId, checkoutUrl: new URL(`/dev/checkout/${sessionId}`, request.successUrl).href };
    },
    getSession: async sessionId => getBySessionId(sessions, sessionId),
    async expireSession(sessionId) {
      setSessionState(sessionId, 'expired');
    },
    async refundPayment(paymentIntentId) {
      setSessionState(paymentIntentId, 'refunded');
      return 'accepted';
    },
    parseWebhook() {
      throw new InvalidRequestError('The fake payment provider accepts no signature');
    },
    getRequest: sessionId => getBySessionId(requests, sessionId),
    setSessionState,
    restoreSessions(storedPayments) {
      for (const { sessionId, state, amountCents } of storedPayments) {
        const isPaid = state === 'paid' || state === 'refundPending';
        const closedState = state === 'refunded' ? 'refunded' : 'expired';
        storeSession(sessionId, isPaid ? 'paid' : closedState, amountCents);
      }
    },
  };
}
