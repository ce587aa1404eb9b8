import type { DesignLock } from '@patiowright/core';
import { api } from '../api/api';
import type { AppThunk } from '../createAppStore';
import { selectCachedDesign } from '../designs/designCacheSlice';
import { retryRequested, selectSendFailure } from '../saveQueue/saveQueueSlice';

/** On acquiring `lock`, loads what its previous holder saved, and sends the saves that waited for it. */
export function resumeEditing(designId: string, lock: DesignLock): AppThunk {
  return (dispatch, getState) => {
    if (lock.currentVersion !== selectCachedDesign(getState(), designId)?.currentVersion) {
      dispatch(api.util.invalidateTags([{ type: 'Design', id: designId }]));
    }
    if (selectSendFailure(getState(), designId)?.error.code === 'designLocked') {
      dispatch(retryRequested());
    }
  };
}
