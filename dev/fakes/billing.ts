import type { Billing, PurchaseRequest, PurchaseResult, StorePurchase } from '../../src/services/billing';
import { createObservable, type Observable } from './observable';

type PurchaseOutcome = PurchaseResult['status'] | 'failed';

export type FakeBilling = Billing & {
  /** How the store answers `buyProduct`. */
  purchaseOutcome: Observable<PurchaseOutcome>;
  /** Completes each pending purchase and reports it to subscribers. */
  approvePendingPurchases: () => void;
};

/** A store account that holds at most one subscription, in a store that sells every product id. */
export function createFakeBilling(): FakeBilling {
  const purchaseOutcome = createObservable<PurchaseOutcome>('purchased');
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const unfinishedPurchases = new Map<string, StorePurchase>();
  const purchases: StorePurchase[] = [];
  const pendingRequests: PurchaseRequest[] = [];

  function recordPurchase({ productId, billingAccountId }: PurchaseRequest): StorePurchase {
    const id = `${billingAccountId}-${purchases.length + 1}`;
    const purchase = { id, productId, billingAccountId, proof: JSON.stringify({ id, productId, billingAccountId }) };
    purchases.push(purchase);
    unfinishedPurchases.set(id, purchase);
    return purchase;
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

  const getCurrentPurchases = async () => purchases.slice(-1);

  return {
    purchaseOutcome,
    approvePendingPurchases,
    store: 'appStore',
    getProducts: async productIds =>
      productIds.map(productId => ({ productId, localizedPrice: '$29.99', billingPeriod: 'P1M' })),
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
