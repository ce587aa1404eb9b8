import type { User } from '@patiowright/core';
import type { AppThunk } from '../createAppStore';
import { createDraftStorage } from '../drafts/draft';
import { selectDraftsByDesignId } from '../drafts/draftsSlice';
import { createPendingEditStorage } from '../quoteSettings/pendingEdit';
import { createScopedStorage } from '../storage/scopedStorage';
import { createQueueStorage } from './queueEntry';

/** Counts the designs, in all of the user's teams, that have a draft, a queued save or quote edits on this phone. */
export function countUnsyncedDesigns(user: User): AppThunk<number> {
  return (_dispatch, getState, { services }) => {
    const storedRecords = user.teams.flatMap(team => {
      const storage = createScopedStorage(services.storage, { userId: user.id, teamId: team.id });
      return [
        ...createDraftStorage(storage).readRecords(),
        ...createQueueStorage(storage).readRecords(),
        ...createPendingEditStorage(storage).readRecords(),
      ];
    });
    const draftDesignIds = Object.keys(selectDraftsByDesignId(getState()));
    return new Set([...storedRecords.map(record => record.designId), ...draftDesignIds]).size;
  };
}
