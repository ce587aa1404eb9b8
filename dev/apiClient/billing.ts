import type { BillingAccount, BillingStore, SubscriptionPlan } from '@patiowright/core';
import type { ApiClient } from './request';

/** The content of a fake store's proof, which the server's fake store takes as the subscription's state. */
export type FakeReceipt = {
  purchaseId: string;
  billingAccountId: string | null;
  productId: string;
  /** Defaults to `productId`. Null turns renewal off. */
  renewalProductId?: string | null;
  /** Defaults to `active`. */
  status?: 'active' | 'gracePeriod' | 'inactive';
  /** Defaults to a year after the server's current time. */
  expiresAt?: string;
};

export type FakePurchaseOptions = Partial<FakeReceipt> & { store?: BillingStore };

const PROOF_PREFIX = 'fake-receipt:';

export function encodeFakeReceipt(receipt: FakeReceipt): string {
  return `${PROOF_PREFIX}${JSON.stringify(receipt)}`;
}

export function decodeFakeReceipt(proof: string): FakeReceipt | null {
  return proof.startsWith(PROOF_PREFIX) ? JSON.parse(proof.slice(PROOF_PREFIX.length)) : null;
}

export function getBillingAccount(client: ApiClient): Promise<BillingAccount> {
  return client.requestJson('GET', '/v1/team/billing');
}

/** Submits a fake store's receipt. A team's receipts share one purchase id, so each replaces the previous one. */
export async function submitFakePurchase(
  client: ApiClient,
  plan: SubscriptionPlan,
  { store = 'appStore', ...overrides }: FakePurchaseOptions = {},
): Promise<void> {
  const { id, productIds } = await getBillingAccount(client);
  const state =
    plan === 'free' ? { productId: productIds.pro, status: 'inactive' as const } : { productId: productIds[plan] };
  const proof = encodeFakeReceipt({ purchaseId: id, billingAccountId: id, ...state, ...overrides });
  await client.requestJson('POST', '/v1/team/billing/purchases', { store, proof });
}
