import { selectMe } from '../api/meApi';
import { selectIsOnline } from '../connection/connectionSlice';
import type { AppStore } from '../createAppStore';
import { selectIsLocalOnly } from '../designs/designSelectors';
import { observeState } from '../observeState';
import type { RootState } from '../rootReducer';
import { retryRequested } from '../saveQueue/saveQueueSlice';
import { getRetryDelayMs } from '../saveQueue/sendErrors';
import { selectEditFailure, selectPendingEdit, selectPendingEdits } from './quoteSettingsSlice';
import { sendPendingEdit, settlePendingEdit } from './settingsThunks';

/** Keystrokes within this time share one request. */
const SEND_DELAY_MS = 400;

function canSendEdit(state: RootState, designId: string): boolean {
  return (
    selectIsOnline(state) && !selectIsLocalOnly(state, designId) && !selectEditFailure(state, designId)?.isRejected
  );
}

function getSendDelayMs(state: RootState, designId: string): number {
  const failure = selectEditFailure(state, designId);
  return failure ? getRetryDelayMs(failure.error, failure.failureCount) : SEND_DELAY_MS;
}

/** Sends the pending edits of quote settings. A design has one request at a time, so they cannot overtake each other. */
export function startSettingsSync(store: AppStore): () => void {
  /** An entry lasts until its request has settled. */
  const timeoutIdsByDesignId = new Map<string, ReturnType<typeof setTimeout>>();

  function scheduleEdits(): void {
    const state = store.getState();
    for (const designId of Object.keys(selectPendingEdits(state))) {
      if (!timeoutIdsByDesignId.has(designId) && canSendEdit(state, designId)) {
        const timeoutId = setTimeout(() => syncDesign(designId), getSendDelayMs(state, designId));
        timeoutIdsByDesignId.set(designId, timeoutId);
      }
    }
  }

  async function syncDesign(designId: string): Promise<void> {
    const edit = selectPendingEdit(store.getState(), designId);
    const error = edit ? await store.dispatch(sendPendingEdit(edit)) : null;
    // After a stop, the device's records belong to the next store, which sends the edit again.
    if (timeoutIdsByDesignId.has(designId)) {
      if (edit) {
        store.dispatch(settlePendingEdit(edit, error));
      }
      timeoutIdsByDesignId.delete(designId);
      scheduleEdits();
    }
  }

  // An upgrade can make a rejected edit acceptable. After a downgrade, a retry would only make its error flicker.
  const stopObservingPlan = observeState(
    store,
    state => selectMe(state)?.team.plan,
    plan => {
      if (plan !== 'free') {
        store.dispatch(retryRequested());
      }
    },
  );
  const unsubscribe = store.subscribe(scheduleEdits);
  scheduleEdits();

  return () => {
    stopObservingPlan();
    unsubscribe();
    timeoutIdsByDesignId.forEach(timeoutId => clearTimeout(timeoutId));
    timeoutIdsByDesignId.clear();
  };
}
