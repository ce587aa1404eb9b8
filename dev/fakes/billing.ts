import { addMonths } from 'date-fns/addMonths';
import type { Billing, PurchaseRequest, PurchaseResult, StoreProduct, StorePurchase } from '../../src/services/billing';
import { decodeFakeReceipt, encodeFakeReceipt, type FakeReceipt } from '../apiClient/billing';
import { createObservable, type Observable } from './observable';
import { fetchTeamReceipt, type SessionServices } from './teamReceipt';

export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'] as const;

const PRODUCTS: StoreProduct[] = [
  { productId: 'patiowright.pro.monthly', localizedPrice: '$19.99', billingPeriod: 'P1M' },
  { productId: 'patiowright.proplus.monthly', localizedPrice: '$49.99', billingPeriod: 'P1M' },
];

type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

export type FakeBilling = Billing & {
  /** How the store answers `buyProduct`. */
  purchaseOutcome: Observable<PurchaseOutcome>;
  /** While false, the store lists no products and restores no purchases. */
  isAvailable: Observable<boolean>;
  /** While false, another store account pays for the team's existing plan. */
  isTeamPayer: Observable<boolean>;
  /** Completes each pending purchase and reports it to subscribers. */
  approvePendingPurchases: () => void;
};

function buildPurchase(receipt: FakeReceipt): StorePurchase {
  const proof = encodeFakeReceipt(receipt);
  return { id: proof, proof, productId: receipt.productId, billingAccountId: receipt.billingAccountId };
}

function buildReceipt({ productId, billingAccountId, replacement }: PurchaseRequest): FakeReceipt {
  const replacedReceipt = replacement && decodeFakeReceipt(replacement.purchase.proof);
  if (replacedReceipt && replacement.mode === 'downgrade') {
    return { ...replacedReceipt, renewalProductId: productId };
  }
  const purchaseId = replacedReceipt?.purchaseId ?? billingAccountId;
  return { purchaseId, billingAccountId, productId, expiresAt: addMonths(new Date(), 1).toISOString() };
}

/** A store account that holds one subscription: its latest purchase, or else that of the signed-in team. */
export function createFakeBilling(sessionServices: SessionServices): FakeBilling {
  const purchaseOutcome = createObservable<PurchaseOutcome>('purchased');
  const isAvailable = createObservable(true);
  const isTeamPayer = createObservable(true);
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const unfinishedPurchases = new Map<string, StorePurchase>();
  const pendingRequests: PurchaseRequest[] = [];
  let latestPurchase: StorePurchase | null = null;

  function requireAvailability(): void {
    if (!isAvailable.getValue()) {
      throw new Error('The store is unavailable');
    }
  }

  function recordPurchase(request: PurchaseRequest): StorePurchase {
    latestPurchase = buildPurchase(buildReceipt(request));
    unfinishedPurchases.set(latestPurchase.id, latestPurchase);
    return latestPurchase;
  }

  async function buyProduct(request: PurchaseRequest): Promise<PurchaseResult> {
    const status = purchaseOutcome.getValue();
    if (status === 'failed') {
      throw new Error(`Purchase failed: productId=${request.productId}`);
    }
    if (status === 'pending') {
      pendingRequests.push(request);
    }
    return status === 'purchased' ? { status, purchase: recordPurchase(request) } : { status };
  }

  function approvePendingPurchases(): void {
    for (const purchase of pendingRequests.splice(0).map(recordPurchase)) {
      listeners.forEach(listener => listener(purchase));
    }
  }

  async function getCurrentPurchases(): Promise<StorePurchase[]> {
    requireAvailability();
    if (latestPurchase) {
      return [latestPurchase];
    }
    const receipt = isTeamPayer.getValue() ? await fetchTeamReceipt(sessionServices) : null;
    return receipt ? [buildPurchase(receipt)] : [];
  }

  return {
    purchaseOutcome,
    isAvailable,
    isTeamPayer,
    approvePendingPurchases,
    store: 'appStore',
    getProducts: async productIds => {
      requireAvailability();
      return PRODUCTS.filter(product => productIds.includes(product.productId));
    },
    buyProduct,
    getCurrentPurchases,
    getUnfinishedPurchases: async () => [...unfinishedPurchases.values()],
    restorePurchases: getCurrentPurchases,
    finishPurchase: async purchase => {
      unfinishedPurchases.delete(purchase.id);
    },
    subscribeToPurchases: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionManagement: async () => undefined,
  };
}
