import { useEffect } from 'react';
import { LOCK_POLLING_INTERVAL_MS, LOCK_RENEWAL_INTERVAL_MS } from '../../constants/saving';
import { useLockStatus, type LockStatus } from '../../hooks/useLockStatus';
import { editLockApi } from '../../store/api/editLockApi';
import { selectCachedDesign } from '../../store/designs/designCacheSlice';
import { selectDraft } from '../../store/drafts/draftsSlice';
import { editingEnded, editingStarted } from '../../store/editLock/editLockSlice';
import { resumeEditing } from '../../store/editLock/resumeEditing';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { observeState } from '../../store/observeState';

const { useQueryState, useQuerySubscription } = editLockApi.endpoints.acquireEditLock;

/** Takes the design's edit lock and renews it on edits. While a teammate holds it, polls until it is free. */
export function useEditLock(designId: string): LockStatus {
  const store = useAppStore();
  const isCached = useAppSelector(state => selectCachedDesign(state, designId) !== undefined);
  const { currentData: lock, error, startedTimeStamp } = useQueryState(designId);
  const { refetch } = useQuerySubscription(designId, {
    skip: !isCached,
    pollingInterval: error ? LOCK_POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  useEffect(() => {
    store.dispatch(editingStarted(designId));
    return () => {
      store.dispatch(editingEnded(designId));
    };
  }, [store, designId]);

  useEffect(() => {
    if (lock) {
      store.dispatch(resumeEditing(designId, lock));
    }
  }, [store, designId, lock]);

  useEffect(() => {
    function renewLockIfDue(): void {
      if (isCached && startedTimeStamp && Date.now() - startedTimeStamp >= LOCK_RENEWAL_INTERVAL_MS) {
        void refetch();
      }
    }
    return observeState(store, state => selectDraft(state, designId)?.spec, renewLockIfDue);
  }, [store, designId, isCached, startedTimeStamp, refetch]);

  return useLockStatus(designId);
}
