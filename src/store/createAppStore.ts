import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api/api';
import { loadApiState } from './api/queryPersistence';
import { loadPendingClientsState } from './clients/pendingClientsSlice';
import type { StoreDependencies } from './dependencies';
import { loadDesignCacheState } from './designs/designCachePersistence';
import { loadDraftsState } from './drafts/draftsSlice';
import { loadClientViewState } from './quoteSettings/clientViewSlice';
import { loadQuoteSettingsState } from './quoteSettings/quoteSettingsSlice';
import { rootReducer, type RootState } from './rootReducer';
import { loadSaveQueueState } from './saveQueue/saveQueueSlice';

/** Creates the store of one user and team, with the state that the device holds for them. */
export function createAppStore(dependencies: StoreDependencies) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      api: loadApiState(dependencies.storage),
      clientView: loadClientViewState(dependencies.storage),
      designCache: loadDesignCacheState(dependencies.storage),
      drafts: loadDraftsState(dependencies.storage),
      pendingClients: loadPendingClientsState(dependencies.storage),
      quoteSettings: loadQuoteSettingsState(dependencies.storage),
      saveQueue: loadSaveQueueState(dependencies.storage),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both debug checks walk the whole state on each action, which makes a drag stutter.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default notifies on the next animation frame, which never comes while the app is in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
