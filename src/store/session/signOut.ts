import type { AppThunk } from '../createAppStore';

export function signOut(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { sessionManager }) => sessionManager.signOut();
}
