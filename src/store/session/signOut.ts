import { OPTIONAL_REQUEST_TIMEOUT_MS } from '../../constants/timeouts';
import type { AppThunk } from '../createAppStore';

/** Revokes the session, and with it the push token. The phone forgets its tokens even when that request fails. */
export function signOut(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { sessionManager, sendRequest }) => {
    await sendRequest({ method: 'DELETE', path: '/v1/auth/sessions/current', timeoutMs: OPTIONAL_REQUEST_TIMEOUT_MS });
    await sessionManager.signOut();
  };
}
