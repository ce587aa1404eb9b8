import Stripe from 'stripe';
import { z } from 'zod';
import { httpUrlSchema } from '../../config';
import { InvalidRequestError } from '../../http/ApiError';
import { convertEvent, convertSession, findDisputedIntentId, SESSION_EXPANSIONS } from './stripeObjects';
import { PAYMENT_CURRENCY, type CheckoutRequest, type PaymentProvider } from './types';

// Checkout is created within a request that the app abandons after 15 s, and the timeout applies to each attempt.
const STRIPE_TIMEOUT_MS = 6000;
const STRIPE_RETRY_COUNT = 1;

export const stripeConfigSchema = z.object({
  STRIPE_SECRET_KEY: z.string(),
  STRIPE_WEBHOOK_SECRET: z.string(),
  STRIPE_API_URL: httpUrlSchema.default('https://api.stripe.com'),
});

type StripeConfig = z.infer<typeof stripeConfigSchema>;

function createStripeClient(config: StripeConfig): Stripe {
  const { hostname, port, protocol } = new URL(config.STRIPE_API_URL);
  return new Stripe(config.STRIPE_SECRET_KEY, {
    host: hostname,
    port: port || undefined,
    protocol: protocol === 'http:' ? 'http' : 'https',
    timeout: STRIPE_TIMEOUT_MS,
    maxNetworkRetries: STRIPE_RETRY_COUNT,
    telemetry: false,
  });
}

function buildSessionParams(request: CheckoutRequest): Stripe.Checkout.SessionCreateParams {
  const { orderId, amountCents, description } = request;
  const priceData = { currency: PAYMENT_CURRENCY, unit_amount: amountCents, product_data: { name: description } };
  return {
    mode: 'payment',
    line_items: [{ quantity: 1, price_data: priceData }],
    client_reference_id: orderId,
    customer_email: request.customerEmail,
    payment_intent_data: { description, metadata: { orderId } },
    // A charge converted to the buyer's currency would not match the deposit.
    adaptive_pricing: { enabled: false },
    success_url: request.successUrl,
    cancel_url: request.cancelUrl,
  };
}

/** The SDK has other classes for an outage, a rate limit and a wrong key, after which a retry can succeed. */
function isRejection(error: unknown): boolean {
  return error instanceof Stripe.errors.StripeInvalidRequestError || error instanceof Stripe.errors.StripeCardError;
}

export function createStripeProvider(config: StripeConfig): PaymentProvider {
  const stripe = createStripeClient(config);
  const { sessions } = stripe.checkout;

  return {
    async createSession(request) {
      const { id, url } = await sessions.create(buildSessionParams(request), { idempotencyKey: request.paymentId });
      if (!url) {
        throw new Error(`Checkout session has no url: sessionId=${id}`);
      }
      return { sessionId: id, checkoutUrl: url };
    },

    async getSession(sessionId) {
      const session = await sessions.retrieve(sessionId, { expand: SESSION_EXPANSIONS });
      const disputedIntentId = findDisputedIntentId(session);
      const disputes = disputedIntentId ? (await stripe.disputes.list({ payment_intent: disputedIntentId })).data : [];
      return convertSession(session, disputes);
    },

    async expireSession(sessionId) {
      await sessions.expire(sessionId);
    },

    async refundPayment(paymentIntentId) {
      const idempotencyKey = `refund-${paymentIntentId}`;
      try {
        await stripe.refunds.create({ payment_intent: paymentIntentId }, { idempotencyKey });
        return 'accepted';
      } catch (error) {
        if (isRejection(error)) {
          return 'rejected';
        }
        throw error;
      }
    },

    parseWebhook(body, signature) {
      try {
        return convertEvent(stripe.webhooks.constructEvent(body, signature, config.STRIPE_WEBHOOK_SECRET));
      } catch (error) {
        if (error instanceof Stripe.errors.StripeSignatureVerificationError) {
          throw new InvalidRequestError('Stripe-Signature does not match the body or has expired');
        }
        throw error;
      }
    },
  };
}
