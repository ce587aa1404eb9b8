import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { HEALTH_CHECK_INTERVAL_MS } from '../../constants/timeouts';
import type { AppStore } from '../createAppStore';
import type { StoreDependencies } from '../dependencies';
import { observeState } from '../observeState';
import { networkChanged, requestSettled, selectIsOnline, selectIsServerUnresponsive } from './connectionSlice';

/** Tracks whether the app is online, and refetches mounted queries on reconnecting or returning to the foreground. */
export function startConnectionMonitor(store: AppStore, { services, sendRequest }: StoreDependencies): () => void {
  async function checkServerHealth(): Promise<void> {
    if (selectIsServerUnresponsive(store.getState())) {
      const { error } = await sendRequest({ path: '/health', timeoutMs: HEALTH_CHECK_INTERVAL_MS });
      if (!error) {
        store.dispatch(requestSettled({ isServerReachable: true }));
      }
    }
  }

  return setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    const stopObserving = observeState(store, selectIsOnline, isOnline =>
      dispatch(isOnline ? onOnline() : onOffline()),
    );
    const unsubscribe = services.network.subscribeToConnectivity(hasNetwork =>
      dispatch(networkChanged({ hasNetwork })),
    );
    const appStateSubscription = AppState.addEventListener('change', appState =>
      dispatch(appState === 'active' ? onFocus() : onFocusLost()),
    );
    const intervalId = setInterval(checkServerHealth, HEALTH_CHECK_INTERVAL_MS);

    return () => {
      stopObserving();
      unsubscribe();
      appStateSubscription.remove();
      clearInterval(intervalId);
    };
  });
}
