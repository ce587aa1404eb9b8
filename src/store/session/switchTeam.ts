import { meApi } from '../api/meApi';
import { loadApiState } from '../api/queryPersistence';
import type { AppThunk } from '../createAppStore';
import { toRequestError, type RequestError } from '../http/requestError';
import { createScopedStorage } from '../storage/scopedStorage';
import type { AccountScope } from './storedSession';

/** Resolves to an error, and stays in the current team, when neither the phone nor the server can open the other one. */
export function switchTeam(scope: AccountScope): AppThunk<Promise<RequestError | null>> {
  return async (dispatch, _getState, { services, sessionManager }) => {
    const { queries } = loadApiState(createScopedStorage(services.storage, scope));
    const hasOfflineCopy = Object.keys(queries).length > 0;
    // The request only selects the team that the next sign-in opens, so a team with an offline copy does not wait for it.
    const request = dispatch(meApi.endpoints.updateMe.initiate({ teamId: scope.teamId }));
    const error = hasOfflineCopy ? undefined : (await request).error;
    if (error) {
      return toRequestError(error);
    }
    await sessionManager.switchTeam(scope.teamId);
    return null;
  };
}
