export type PurchaseReference = {
  /** The App Store's original transaction id, or Google Play's purchase token. */
  purchaseId: string;
  /** A purchase by a tester or by store review, which costs nothing. */
  isSandbox: boolean;
};

/** `inactive` covers an expired, refunded, paused or unpaid subscription. */
export type SubscriptionStatus = 'active' | 'gracePeriod' | 'inactive';

export type StoreSubscription = PurchaseReference & {
  status: SubscriptionStatus;
  productId: string;
  /** The product of the next period, or null when renewal is off. */
  renewalProductId: string | null;
  /** Includes any grace period. */
  expiresAt: Date;
  /** Null when the purchase was made outside the app. */
  billingAccountId: string | null;
  /** The earlier purchase that this one replaces after a plan change. */
  replacedPurchaseId: string | null;
  isAcknowledged: boolean;
};

export type NotificationRequest = { body: unknown; authorization: string | undefined };

/** `purchase` is null when the notification concerns no subscription. */
export type StoreNotification = { eventId: string; purchase: PurchaseReference | null };

/** An app store's server API. Every promise rejects when the store fails or is unreachable. */
export type SubscriptionStore = {
  /** The app's public page in the store. */
  listingUrl: string;
  /** Resolves to null when `proof` cannot be from this store and app. */
  resolveProof: (proof: string) => Promise<PurchaseReference | null>;
  /** Resolves to null when the request is not from the store. */
  verifyNotification: (request: NotificationRequest) => Promise<StoreNotification | null>;
  /** Resolves to null when the store has no record of a completed purchase. */
  fetchSubscription: (purchase: PurchaseReference) => Promise<StoreSubscription | null>;
  acknowledgePurchase: (subscription: StoreSubscription) => Promise<void>;
};
