import { selectPendingClients } from '../clients/pendingClientsSlice';
import { selectIsOnline } from '../connection/connectionSlice';
import type { AppStore, AppThunk } from '../createAppStore';
import { observeState } from '../observeState';
import { findNextAttempt, type Attempt } from './findNextAttempt';
import { retryRequested } from './saveQueueSlice';
import { sendClient } from './sendClient';
import { sendEntry } from './sendEntry';
import { settleClient } from './settleClient';
import { settleEntry } from './settleEntry';

/** Resolves to the thunk that applies the attempt's result to the queue. */
function sendAttempt(attempt: Attempt): AppThunk<Promise<AppThunk>> {
  return async dispatch =>
    'client' in attempt
      ? settleClient(attempt.client, await dispatch(sendClient(attempt.client)))
      : settleEntry(attempt.entry.id, await dispatch(sendEntry(attempt.entry)));
}

/** Sends the pending clients and the queued saves one at a time, whenever the phone has a network. */
export function startSaveQueue(store: AppStore): () => void {
  let status: 'idle' | 'sending' | 'stopped' = 'idle';
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextAttempt(): void {
    clearTimeout(timeoutId);
    const state = store.getState();
    const attempt = status === 'idle' && state.connection.hasNetwork ? findNextAttempt(state) : undefined;
    if (attempt) {
      timeoutId = setTimeout(() => processAttempt(attempt), Math.max(attempt.dueAtMs - Date.now(), 0));
    }
  }

  async function processAttempt(attempt: Attempt): Promise<void> {
    status = 'sending';
    const settleAttempt = await store.dispatch(sendAttempt(attempt));
    // After a stop, the device's records belong to the next store, which repeats the attempt.
    if (status === 'sending') {
      store.dispatch(settleAttempt);
      status = 'idle';
      scheduleNextAttempt();
    }
  }

  const stopObservingQueue = observeState(store, state => state.saveQueue, scheduleNextAttempt);
  const stopObservingClients = observeState(store, selectPendingClients, scheduleNextAttempt);
  const stopObservingConnection = observeState(store, selectIsOnline, isOnline => {
    if (isOnline) {
      store.dispatch(retryRequested());
    }
  });
  scheduleNextAttempt();

  return () => {
    status = 'stopped';
    clearTimeout(timeoutId);
    stopObservingQueue();
    stopObservingClients();
    stopObservingConnection();
  };
}
