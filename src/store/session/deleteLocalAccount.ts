import type { AppThunk } from '../createAppStore';
import { flushDrafts } from '../drafts/draftThunks';
import { removeUserData } from '../storage/scopedStorage';

/** Signs out, and removes everything that the phone stores for the user in any team. */
export function deleteLocalAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, sessionManager }) => {
    // An unwritten draft would be written when the store is replaced, which is after the removal.
    dispatch(flushDrafts());
    await sessionManager.signOut();
    removeUserData(services.storage, userId);
  };
}
