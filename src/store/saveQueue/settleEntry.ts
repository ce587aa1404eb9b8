import type { AppThunk } from '../createAppStore';
import { designsEvicted } from '../designs/designCacheSlice';
import { takeSnapshot } from '../designs/takeSnapshot';
import type { SaveError } from '../drafts/draft';
import { flushDrafts, updateDraft, writeDraft } from '../drafts/draftThunks';
import type { ApiResult } from '../http/sendRequest';
import { createQueueStorage, type QueueEntry } from './queueEntry';
import { dropEntries, scheduleRetry, updateEntry } from './queueThunks';
import { noticePublished } from './saveNoticeSlice';
import { entryStored, selectDesignEntries, selectQueueEntries, type StoredSave } from './saveQueueSlice';
import { getPermanentError } from './sendErrors';

/** Applies the result of `sendEntry`: the entry is completed, rejected, or kept for a retry. */
export function settleEntry(entryId: string, result: ApiResult<StoredSave>): AppThunk {
  return (dispatch, getState) => {
    // The entry is gone if the user deleted its design during the request.
    const entry = selectQueueEntries(getState()).find(({ id }) => id === entryId);
    if (!entry) {
      return;
    }
    if (!result.error) {
      dispatch(completeEntry(entry, result.data));
      return;
    }
    const saveError = getPermanentError(result.error);
    const isDropped = saveError !== null && dispatch(rejectEntry(entry, saveError));
    if (!isDropped) {
      dispatch(scheduleRetry(entry.designId, result.error));
    }
  };
}

function completeEntry(entry: QueueEntry, { version, design }: StoredSave): AppThunk {
  return (dispatch, getState, { storage }) => {
    // Later work is rebased before the entry is removed, so a crash in between only repeats the request.
    const nextEntry = selectDesignEntries(getState(), entry.designId).at(1);
    if (nextEntry) {
      dispatch(updateEntry(nextEntry, { baseVersion: version }));
    }
    dispatch(updateDraft(entry.designId, { baseVersion: version }));
    dispatch(flushDrafts());

    createQueueStorage(storage).removeRecord(entry.id);
    dispatch(entryStored({ entry, version, design }));
    if (version > entry.baseVersion + 1) {
      dispatch(noticePublished({ type: 'conflictResolved', designName: design.name, version }));
    }
  };
}

/** Drops the entry once the design's newest work is safe. Returns false when the device rejects the draft. */
function rejectEntry(entry: QueueEntry, saveError: SaveError): AppThunk<boolean> {
  return (dispatch, getState) => {
    const designEntries = selectDesignEntries(getState(), entry.designId);
    const snapshot = takeSnapshot(getState(), entry.designId);
    // Without the design, the server would reject each of its later entries too.
    const isDesignMissing = entry.type === 'createDesign' || saveError.code === 'designDeleted';
    const droppedEntries = isDesignMissing ? designEntries : [entry];

    const needsDraft = droppedEntries.length === designEntries.length;
    if (needsDraft && !dispatch(writeDraft({ ...snapshot, saveError }))) {
      return false;
    }
    dispatch(dropEntries(droppedEntries));
    if (isDesignMissing) {
      dispatch(designsEvicted([entry.designId]));
    }
    dispatch(
      noticePublished({ type: 'saveFailed', designId: entry.designId, designName: snapshot.name, error: saveError }),
    );
    return true;
  };
}
