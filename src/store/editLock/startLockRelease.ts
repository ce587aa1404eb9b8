import { editLockApi } from '../api/editLockApi';
import { selectIsOnline } from '../connection/connectionSlice';
import type { AppStore, AppThunk } from '../createAppStore';
import { observeState } from '../observeState';
import type { RootState } from '../rootReducer';
import { selectEntriesByDesignId } from '../saveQueue/saveQueueSlice';
import { editingEnded, lockReleaseStarted, selectEditLocks } from './editLockSlice';

function selectReleasableDesignId(state: RootState): string | undefined {
  const locks = selectEditLocks(state);
  const isReleasable = (designId: string) =>
    locks[designId] === 'unused' && !selectEntriesByDesignId(state).has(designId);
  return selectIsOnline(state) ? Object.keys(locks).find(isReleasable) : undefined;
}

/** A failed request is not repeated, because the lock expires by itself. */
function releaseLock(designId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(lockReleaseStarted(designId));
    // A request for the lock that is still in flight would take it again after the release.
    await dispatch(editLockApi.util.getRunningQueryThunk('acquireEditLock', designId));
    await dispatch(editLockApi.endpoints.releaseEditLock.initiate(designId, { track: false }));
  };
}

/** Releases the lock of each design that the user has left, once its queued saves are stored. */
export function startLockRelease(store: AppStore): () => void {
  // The previous launch can have left these designs locked.
  for (const designId of selectEntriesByDesignId(store.getState()).keys()) {
    store.dispatch(editingEnded(designId));
  }
  return observeState(store, selectReleasableDesignId, designId => {
    if (designId) {
      void store.dispatch(releaseLock(designId));
    }
  });
}
