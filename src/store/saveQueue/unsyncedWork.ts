import { formatCount, type User } from '@patiowright/core';
import { createPendingClientStorage } from '../clients/pendingClient';
import { selectPendingClients } from '../clients/pendingClientsSlice';
import type { AppThunk } from '../createAppStore';
import { selectUnsyncedDesigns } from '../designs/designSelectors';
import { createDraftStorage } from '../drafts/draft';
import { selectDraftsByDesignId } from '../drafts/draftsSlice';
import { createPendingEditStorage } from '../quoteSettings/pendingEdit';
import type { RootState } from '../rootReducer';
import { createScopedStorage } from '../storage/scopedStorage';
import { createQueueStorage } from './queueEntry';

/** Counts the current team's unsynced designs and clients. */
export function selectUnsyncedCount(state: RootState): number {
  return selectUnsyncedDesigns(state).length + selectPendingClients(state).length;
}

/** Returns a phrase such as "2 designs and 1 client" for the unsynced work in all of the user's teams, or null. */
export function describeUnsyncedWork(user: User): AppThunk<string | null> {
  return (_dispatch, getState, { services }) => {
    const storages = user.teams.map(team =>
      createScopedStorage(services.storage, { userId: user.id, teamId: team.id }),
    );
    const designRecords = storages.flatMap(storage => [
      ...createDraftStorage(storage).readRecords(),
      ...createQueueStorage(storage).readRecords(),
      ...createPendingEditStorage(storage).readRecords(),
    ]);
    const draftDesignIds = Object.keys(selectDraftsByDesignId(getState()));
    const designCount = new Set([...designRecords.map(record => record.designId), ...draftDesignIds]).size;
    const clientCount = storages.flatMap(storage => createPendingClientStorage(storage).readRecords()).length;

    const phrases = [
      designCount > 0 && formatCount(designCount, 'design'),
      clientCount > 0 && formatCount(clientCount, 'client'),
    ];
    return phrases.filter(Boolean).join(' and ') || null;
  };
}
