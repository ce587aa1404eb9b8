import type Stripe from 'stripe';
import type { CheckoutSession, PaymentEvent, PaymentState } from './types';

/** The objects that `convertSession` reads besides the session. */
export const SESSION_EXPANSIONS = ['payment_intent.latest_charge.refunds'];

const CLOSED_DISPUTE_STATUSES: Stripe.Dispute.Status[] = ['won', 'lost', 'warning_closed'];

function getExpandedObject<Value extends object>(field: string | Value | null | undefined): Value | undefined {
  return field && typeof field === 'object' ? field : undefined;
}

function getChargeState(charge: Stripe.Charge | undefined, isFullyRefunded: boolean): PaymentState {
  // Stripe lists the newest refund first.
  switch (charge?.refunds?.data[0]?.status) {
    case 'pending':
    case 'requires_action':
      return 'refundPending';
    case 'failed':
    case 'canceled':
      return 'refundFailed';
    default:
      return isFullyRefunded ? 'refunded' : 'paid';
  }
}

function getUnpaidState(session: Stripe.Checkout.Session, intent: Stripe.PaymentIntent | undefined): PaymentState {
  if (session.status !== 'complete') {
    return session.status === 'open' ? 'open' : 'expired';
  }
  // A bank debit leaves the session complete and unpaid both while it clears and after it has failed.
  const hasFailed = intent?.status === 'requires_payment_method' || intent?.status === 'canceled';
  return hasFailed ? 'failed' : 'processing';
}

/** The id of the session's payment intent if its charge has ever been disputed. */
export function findDisputedIntentId(session: Stripe.Checkout.Session): string | undefined {
  const intent = getExpandedObject(session.payment_intent);
  return getExpandedObject(intent?.latest_charge)?.disputed ? intent?.id : undefined;
}

export function convertSession(session: Stripe.Checkout.Session, disputes: Stripe.Dispute[]): CheckoutSession {
  const intent = getExpandedObject(session.payment_intent);
  const charge = getExpandedObject(intent?.latest_charge);
  // A lost dispute returns the money to the buyer, as a refund does.
  const refundedCents = disputes
    .filter(dispute => dispute.status === 'lost')
    .reduce((sum, dispute) => sum + dispute.amount, charge?.amount_refunded ?? 0);
  const isFullyRefunded = session.amount_total !== null && refundedCents >= session.amount_total;
  return {
    state:
      session.payment_status === 'paid' ? getChargeState(charge, isFullyRefunded) : getUnpaidState(session, intent),
    amountCents: session.amount_total,
    currency: session.currency,
    paymentIntentId: intent?.id ?? null,
    refundedCents,
    isDisputed: disputes.some(dispute => !CLOSED_DISPUTE_STATUSES.includes(dispute.status)),
  };
}

export function convertEvent(event: Stripe.Event): PaymentEvent | undefined {
  switch (event.type) {
    case 'checkout.session.completed':
    case 'checkout.session.async_payment_succeeded':
    case 'checkout.session.async_payment_failed':
    case 'checkout.session.expired':
      return { eventId: event.id, objectId: event.data.object.id };
    case 'charge.refunded':
    case 'charge.dispute.created':
    case 'charge.dispute.closed':
    case 'refund.updated':
    case 'refund.failed': {
      const intentId = event.data.object.payment_intent;
      return typeof intentId === 'string' ? { eventId: event.id, objectId: intentId } : undefined;
    }
    default:
      return undefined;
  }
}
