import { useEffect, useState } from 'react';
import type { Services } from '../services/types';
import { createAppStore, type AppStore } from './createAppStore';
import { createStoreDependencies, type StoreDependencies } from './dependencies';
import { SessionManager } from './session/SessionManager';
import type { AccountScope } from './session/storedSession';
import { startBackgroundTasks } from './startBackgroundTasks';

type ScopedStore = { scope: AccountScope | null; store: AppStore; dependencies: StoreDependencies };

/**
 * Returns the store of the current user and team, or null while the stored session loads.
 * Signing in, signing out and switching teams each create a new store, so no data crosses between accounts.
 */
export function useScopedStore(services: Services): ScopedStore | null {
  const [scopedStore, setScopedStore] = useState<ScopedStore | null>(null);

  useEffect(() => {
    const sessionManager = new SessionManager(services);
    const unsubscribe = sessionManager.subscribeToScope(() => {
      const dependencies = createStoreDependencies(services, sessionManager);
      setScopedStore({ scope: sessionManager.getScope(), store: createAppStore(dependencies), dependencies });
    });
    void sessionManager.restoreSession();
    return unsubscribe;
  }, [services]);

  useEffect(
    () => (scopedStore ? startBackgroundTasks(scopedStore.store, scopedStore.dependencies) : undefined),
    [scopedStore],
  );

  return scopedStore;
}
