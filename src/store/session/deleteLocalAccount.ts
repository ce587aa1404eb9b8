import type { AppThunk } from '../createAppStore';
import { removeUserData } from '../storage/scopedStorage';

/** Signs out, and removes everything that the phone stores for the user in any team. */
export function deleteLocalAccount(userId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, sessionManager, storage }) => {
    // A late response or an unwritten draft would otherwise be stored after the removal.
    storage.close();
    await sessionManager.signOut();
    removeUserData(services.storage, userId);
  };
}
