import { editLockApi } from '../store/api/editLockApi';
import { hasErrorCode } from '../store/http/requestError';
import { useIsOnline } from './useIsOnline';

export type LockStatus = { isReadOnly: boolean; holderName: string };

/** Reads the result of the last request for the design's lock. Offline, a design is editable without one. */
export function useLockStatus(designId: string): LockStatus {
  const isOnline = useIsOnline();
  const { error } = editLockApi.endpoints.acquireEditLock.useQueryState(designId);
  const lockError = isOnline && hasErrorCode(error, 'designLocked') ? error : null;
  return { isReadOnly: lockError !== null, holderName: lockError?.holderName ?? 'a teammate' };
}
