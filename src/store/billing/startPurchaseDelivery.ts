import { AppState } from 'react-native';
import type { StorePurchase } from '../../services/billing';
import { selectIsOnline } from '../connection/connectionSlice';
import type { AppStore } from '../createAppStore';
import type { StoreDependencies } from '../dependencies';
import { observeState } from '../observeState';
import { deliverPurchase } from './purchaseThunks';

/** Sends the purchases that complete outside the Upgrade screen, and resends those that the server has not stored. */
export function startPurchaseDelivery(store: AppStore, { services, sessionManager }: StoreDependencies): () => void {
  function deliverIfSignedIn(purchase: StorePurchase): void {
    if (sessionManager.getScope()) {
      store.dispatch(deliverPurchase(purchase)).catch(services.crashReporter.recordError);
    }
  }

  async function deliverUnfinishedPurchases(): Promise<void> {
    if (selectIsOnline(store.getState())) {
      // A store that is unavailable now is asked again at the next reconnection or change of app state.
      const purchases = await services.billing.getUnfinishedPurchases().catch(() => []);
      purchases.forEach(deliverIfSignedIn);
    }
  }

  const unsubscribe = services.billing.subscribeToPurchases(deliverIfSignedIn);
  const stopObserving = observeState(store, selectIsOnline, deliverUnfinishedPurchases);
  const appStateSubscription = AppState.addEventListener('change', deliverUnfinishedPurchases);
  void deliverUnfinishedPurchases();

  return () => {
    unsubscribe();
    stopObserving();
    appStateSubscription.remove();
  };
}
