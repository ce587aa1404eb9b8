import { meApi } from '../api/meApi';
import { loadApiState } from '../api/queryPersistence';
import { selectIsOnline } from '../connection/connectionSlice';
import type { AppThunk } from '../createAppStore';
import { createScopedStorage } from '../storage/scopedStorage';
import type { AccountScope } from './storedSession';

/** Resolves to false, and stays in the current team, when the phone is offline and has never loaded the other one. */
export function switchTeam(scope: AccountScope): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services, sessionManager }) => {
    const { queries } = loadApiState(createScopedStorage(services.storage, scope));
    const hasOfflineCopy = Object.keys(queries).length > 0;
    if (!hasOfflineCopy && !selectIsOnline(getState())) {
      return false;
    }
    // Not awaited: it only selects the team that the next sign-in opens.
    void dispatch(meApi.endpoints.updateMe.initiate({ teamId: scope.teamId }));
    await sessionManager.switchTeam(scope.teamId);
    return true;
  };
}
