import type { Me } from '@patiowright/core';
import isEqual from 'fast-deep-equal';
import { selectMe } from '../api/meApi';
import type { AppStore, AppThunk } from '../createAppStore';
import { observeState } from '../observeState';
import { selectUnsyncedCount } from '../saveQueue/unsyncedWork';
import type { AccountScope } from '../session/storedSession';
import { createScopedStorage } from '../storage/scopedStorage';
import { tryWriteRecord } from '../storage/tryWriteRecord';
import { createFormerTeamStorage } from './formerTeams';
import { selectTeamNotFoundCount } from './membershipSlice';

function storeFormerTeam(nextScope: AccountScope): AppThunk {
  return (_dispatch, getState, { services }) => {
    const me = selectMe(getState());
    if (!me) {
      return;
    }
    const { id, name } = me.team;
    const hasUnsyncedWork = selectUnsyncedCount(getState()) > 0;
    const formerTeams = createFormerTeamStorage(createScopedStorage(services.storage, nextScope));
    tryWriteRecord(formerTeams, id, { id, name, hasUnsyncedWork });
  };
}

function checkMembership(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sessionManager }) => {
    const scope = sessionManager.getScope();
    if (!scope) {
      return;
    }
    const { userId, teamId } = scope;
    const { data: me } = await sessionManager.sendAuthorizedRequest<Me>({ userId }, { path: '/v1/me' });
    const isRemoved = me && !me.user.teams.some(team => team.id === teamId);
    if (isRemoved && isEqual(scope, sessionManager.getScope())) {
      dispatch(storeFormerTeam({ userId, teamId: me.team.id }));
      await sessionManager.switchTeam(me.team.id);
    }
  };
}

/** Moves a user who has left the current team, or was removed from it, to their default team. */
export function startMembershipMonitor(store: AppStore): () => void {
  return observeState(store, selectTeamNotFoundCount, () => store.dispatch(checkMembership()));
}
