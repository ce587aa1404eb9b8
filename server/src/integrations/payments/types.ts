import type { DepositState } from '@patiowright/core';

export const PAYMENT_CURRENCY = 'usd';

/** A session is `open` until the buyer pays or it has `expired`. A bank debit is `processing` for days. */
export type PaymentState = 'open' | 'expired' | Exclude<DepositState, 'unpaid'>;

export type CheckoutRequest = {
  /** Identifies the attempt. A repeated request returns the same session. */
  paymentId: string;
  orderId: string;
  description: string;
  amountCents: number;
  customerEmail: string;
  successUrl: string;
  cancelUrl: string;
};

/** The provider's current view of one checkout session and its payment. */
export type CheckoutSession = {
  state: PaymentState;
  amountCents: number | null;
  currency: string | null;
  paymentIntentId: string | null;
  refundedCents: number;
  /** True while a dispute is open. */
  isDisputed: boolean;
};

/** `objectId` is the id of the session or payment intent that changed. */
export type PaymentEvent = { eventId: string; objectId: string };

/** `rejected` means that the same request cannot succeed later. */
export type RefundResult = 'accepted' | 'rejected';

export type PaymentProvider = {
  createSession: (request: CheckoutRequest) => Promise<{ sessionId: string; checkoutUrl: string }>;
  getSession: (sessionId: string) => Promise<CheckoutSession>;
  /** Rejects unless the session is still open. */
  expireSession: (sessionId: string) => Promise<void>;
  /** Refunds the whole payment. A repeated call creates no second refund. */
  refundPayment: (paymentIntentId: string) => Promise<RefundResult>;
  /** Throws `InvalidRequestError` unless `signature` is valid. Returns undefined for an event of no interest. */
  parseWebhook: (body: Buffer, signature: string) => PaymentEvent | undefined;
};
