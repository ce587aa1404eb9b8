import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen reads only this file and supports no discriminated unions, so it cannot reuse src/services/billing.ts.

export type NativeProduct = { productId: string; localizedPrice: string; billingPeriod: string };

export type NativePurchase = { id: string; productId: string; proof: string; billingAccountId: string | null };

export type NativeReplacement = { purchaseId: string; productId: string; isUpgrade: boolean };

export type NativePurchaseRequest = { productId: string; billingAccountId: string; replacement?: NativeReplacement };

/** `purchase` is null when the purchase is pending or was cancelled. */
export type NativePurchaseResult = { purchase: NativePurchase | null; isPending: boolean };

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  buyProduct(request: NativePurchaseRequest): Promise<NativePurchaseResult>;
  getCurrentPurchases(): Promise<NativePurchase[]>;
  getUnfinishedPurchases(): Promise<NativePurchase[]>;
  restorePurchases(): Promise<NativePurchase[]>;
  finishPurchase(purchaseId: string): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  /** Starts `onPurchaseUpdated`. Further calls have no effect. */
  startPurchaseUpdates(): void;
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<NativePurchase>;
}

export const NativeBilling = TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
