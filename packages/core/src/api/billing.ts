import { z } from 'zod';
import type { PaidPlan } from '../entitlements';

// A signed App Store transaction, with its certificate chain, has about 6,000 characters.
const MAX_PROOF_LENGTH = 20_000;

export const BILLING_STORES = ['appStore', 'googlePlay'] as const;

/** Names no plan: the server asks the store what `proof` has bought. */
export const submitPurchaseRequestSchema = z.object({
  store: z.enum(BILLING_STORES),
  proof: z.string().min(1).max(MAX_PROOF_LENGTH),
});

export type BillingStore = (typeof BILLING_STORES)[number];
export type SubmitPurchaseRequest = z.infer<typeof submitPurchaseRequestSchema>;

export type Subscription = {
  store: BillingStore;
  plan: PaidPlan;
  /** The end of access, including any grace period. */
  expiresAt: string;
  isRenewing: boolean;
  /** The plan that replaces `plan` at the renewal. */
  scheduledPlan: PaidPlan | null;
  /** The last payment failed, and the store retries it until `expiresAt`. */
  isInGracePeriod: boolean;
};

export type BillingAccount = {
  /** Passed to the store with a purchase, to bind it to the team. */
  id: string;
  productIds: Record<PaidPlan, string>;
  /** Null on Free. */
  subscription: Subscription | null;
};
