import { Platform } from 'react-native';
import { NativeBilling } from '../../specs/NativeBilling';
import type { Billing, PurchaseRequest, PurchaseResult, StorePurchase } from '../billing';

async function buyProduct({ productId, billingAccountId, replacement }: PurchaseRequest): Promise<PurchaseResult> {
  const { purchase, isPending } = await NativeBilling.buyProduct({
    productId,
    billingAccountId,
    replacement: replacement && {
      purchaseId: replacement.purchase.id,
      productId: replacement.purchase.productId,
      isUpgrade: replacement.mode === 'upgrade',
    },
  });
  if (purchase) {
    return { status: 'purchased', purchase };
  }
  return { status: isPending ? 'pending' : 'cancelled' };
}

function subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void {
  const subscription = NativeBilling.onPurchaseUpdated(listener);
  // StoreKit delivers waiting transactions at once, so updates start only after the listener is attached.
  NativeBilling.startPurchaseUpdates();
  return () => subscription.remove();
}

export function createNativeBilling(): Billing {
  return {
    store: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
    getProducts: productIds => NativeBilling.getProducts(productIds),
    buyProduct,
    getCurrentPurchases: () => NativeBilling.getCurrentPurchases(),
    getUnfinishedPurchases: () => NativeBilling.getUnfinishedPurchases(),
    restorePurchases: () => NativeBilling.restorePurchases(),
    finishPurchase: purchase => NativeBilling.finishPurchase(purchase.id),
    subscribeToPurchases,
    openSubscriptionManagement: () => NativeBilling.openSubscriptionManagement(),
  };
}
