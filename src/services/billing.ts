import type { BillingStore } from '@patiowright/core';

export type StoreProduct = {
  productId: string;
  /** The recurring price in the store account's currency and locale, such as "$29.99". */
  localizedPrice: string;
  /** ISO 8601 duration, such as "P1M". */
  billingPeriod: string;
};

/** A paid subscription purchase. It grants nothing until the server has verified `proof` with the store. */
export type StorePurchase = {
  /** The App Store's transaction id, or Google Play's purchase token. */
  id: string;
  productId: string;
  /** The App Store's signed transaction (JWS), or Google Play's purchase token. */
  proof: string;
  /** Lowercase. Null when the purchase was made outside the app. */
  billingAccountId: string | null;
};

export type PurchaseRequest = {
  productId: string;
  /** The UUID that binds the purchase to a team. */
  billingAccountId: string;
  /** Required for a plan change: without it, Google Play bills both subscriptions. */
  replacement?: { purchase: StorePurchase; mode: 'upgrade' | 'downgrade' };
};

/** A `pending` purchase awaits approval or payment, and arrives later through `subscribeToPurchases`. */
export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' } | { status: 'cancelled' };

/** Subscriptions in the platform's store. Every promise rejects when the store fails or is unreachable. */
export type Billing = {
  store: BillingStore;
  /** Omits ids that the store does not sell. The order is unspecified. */
  getProducts: (productIds: string[]) => Promise<StoreProduct[]>;
  buyProduct: (request: PurchaseRequest) => Promise<PurchaseResult>;
  /** The store account's active subscriptions. Shows no prompt. */
  getCurrentPurchases: () => Promise<StorePurchase[]>;
  /** Purchases that the server may not have stored yet. */
  getUnfinishedPurchases: () => Promise<StorePurchase[]>;
  /** Synchronizes with the store and returns the current purchases. Can prompt for a password, so call it on a tap. */
  restorePurchases: () => Promise<StorePurchase[]>;
  /** Stops the store from redelivering the purchase. Call it after the server has stored the purchase. */
  finishPurchase: (purchase: StorePurchase) => Promise<void>;
  /** Reports purchases that complete outside `buyProduct`, possibly twice. Returns the function that unsubscribes. */
  subscribeToPurchases: (listener: (purchase: StorePurchase) => void) => () => void;
  openSubscriptionManagement: () => Promise<void>;
};
