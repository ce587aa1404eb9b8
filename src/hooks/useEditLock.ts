import { useEffect } from 'react';
import { LOCK_POLLING_INTERVAL_MS, LOCK_RENEWAL_INTERVAL_MS } from '../constants/saving';
import { editLockApi, useAcquireEditLockQuery } from '../store/api/editLockApi';
import { selectCachedDesign } from '../store/designs/designCacheSlice';
import { selectDraft } from '../store/drafts/draftsSlice';
import { editingEnded, editingStarted } from '../store/editLock/editLockSlice';
import { resumeEditing } from '../store/editLock/resumeEditing';
import { useAppDispatch, useAppSelector, useAppStore } from '../store/hooks';
import { hasErrorCode } from '../store/http/requestError';
import { observeState } from '../store/observeState';
import { useIsOnline } from './useIsOnline';

type EditLock = { isReadOnly: boolean; holderName: string };

/** Holds the design's edit lock while mounted. The design is read-only only while a teammate is known to hold it. */
export function useEditLock(designId: string): EditLock {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isOnServer = useAppSelector(state => selectCachedDesign(state, designId) !== undefined);
  const { error } = editLockApi.endpoints.acquireEditLock.useQueryState(designId);
  const {
    currentData: lock,
    startedTimeStamp,
    refetch,
  } = useAcquireEditLockQuery(designId, {
    skip: !isOnServer,
    pollingInterval: error ? LOCK_POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  useEffect(() => {
    dispatch(editingStarted(designId));
    return () => {
      dispatch(editingEnded(designId));
    };
  }, [dispatch, designId]);

  useEffect(() => {
    if (lock) {
      dispatch(resumeEditing(designId, lock));
    }
  }, [dispatch, designId, lock]);

  useEffect(() => {
    function renewLockIfDue(): void {
      if (startedTimeStamp !== undefined && Date.now() - startedTimeStamp >= LOCK_RENEWAL_INTERVAL_MS) {
        void refetch();
      }
    }
    return isOnServer ? observeState(store, state => selectDraft(state, designId)?.spec, renewLockIfDue) : undefined;
  }, [store, designId, isOnServer, startedTimeStamp, refetch]);

  const lockError = isOnline && hasErrorCode(error, 'designLocked') ? error : null;
  return { isReadOnly: lockError !== null, holderName: lockError?.holderName ?? 'a teammate' };
}
