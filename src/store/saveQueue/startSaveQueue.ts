import { selectIsOnline } from '../connection/connectionSlice';
import type { AppStore } from '../createAppStore';
import { observeState } from '../observeState';
import type { RootState } from '../rootReducer';
import type { QueueEntry } from './queueEntry';
import { retryRequested, selectEntriesByDesignId, selectSendFailure } from './saveQueueSlice';
import { sendEntry } from './sendEntry';
import { settleEntry } from './settleEntry';

type Attempt = { entry: QueueEntry; dueAtMs: number };

/** Only the first entry of each design is eligible, so a design that waits for a retry delays no other. */
function findNextAttempt(state: RootState): Attempt | undefined {
  return [...selectEntriesByDesignId(state).values()]
    .map(([entry]) => ({ entry, dueAtMs: selectSendFailure(state, entry.designId)?.retryAtMs ?? 0 }))
    .sort((first, second) => first.dueAtMs - second.dueAtMs || first.entry.sequence - second.entry.sequence)
    .at(0);
}

/** Sends the queued saves one at a time, in order for each design, whenever the phone has a network. */
export function startSaveQueue(store: AppStore): () => void {
  let status: 'idle' | 'sending' | 'stopped' = 'idle';
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextAttempt(): void {
    clearTimeout(timeoutId);
    const state = store.getState();
    const attempt = status === 'idle' && state.connection.hasNetwork ? findNextAttempt(state) : undefined;
    if (attempt) {
      timeoutId = setTimeout(() => processEntry(attempt.entry), Math.max(attempt.dueAtMs - Date.now(), 0));
    }
  }

  async function processEntry(entry: QueueEntry): Promise<void> {
    status = 'sending';
    const result = await store.dispatch(sendEntry(entry));
    // After a stop, the device's records belong to the next store, which sends the entry again.
    if (status === 'sending') {
      store.dispatch(settleEntry(entry.id, result));
      status = 'idle';
      scheduleNextAttempt();
    }
  }

  const stopObservingQueue = observeState(store, state => state.saveQueue, scheduleNextAttempt);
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
    stopObservingConnection();
  };
}
