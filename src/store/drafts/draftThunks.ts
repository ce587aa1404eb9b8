import type { AppThunk } from '../createAppStore';
import { noticePublished } from '../saveQueue/saveNoticeSlice';
import { tryWriteRecord } from '../storage/tryWriteRecord';
import { createDraftStorage, STORAGE_SAVE_ERROR, type Draft } from './draft';
import { draftChanged, draftRemoved, draftWritten, selectDirtyDrafts, selectDraft } from './draftsSlice';

/** Returns false, and changes nothing, when the device rejects the write. */
export function writeDraft(draft: Draft): AppThunk<boolean> {
  return (dispatch, _getState, { storage }) => {
    const isWritten = tryWriteRecord(createDraftStorage(storage), draft.designId, draft);
    if (isWritten) {
      dispatch(draftWritten(draft));
    }
    return isWritten;
  };
}

export function removeDraft(designId: string): AppThunk {
  return (dispatch, _getState, { storage }) => {
    createDraftStorage(storage).removeRecord(designId);
    dispatch(draftRemoved(designId));
  };
}

/** Changes the design's draft, if it has one. The next `flushDrafts` writes it to the device. */
export function updateDraft(designId: string, changes: Partial<Draft>): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), designId);
    if (draft) {
      dispatch(draftChanged({ ...draft, ...changes }));
    }
  };
}

/** Writes every changed draft. One that the device rejects stays in memory, and is reported once. */
export function flushDrafts(): AppThunk {
  return (dispatch, getState) => {
    for (const draft of selectDirtyDrafts(getState())) {
      const hasFailedBefore = draft.saveError?.code === 'storageFailed';
      const isWritten = dispatch(writeDraft(hasFailedBefore ? { ...draft, saveError: null } : draft));
      if (!isWritten && !hasFailedBefore) {
        const { designId, name: designName } = draft;
        dispatch(updateDraft(designId, { saveError: STORAGE_SAVE_ERROR }));
        dispatch(noticePublished({ type: 'saveFailed', designId, designName, error: STORAGE_SAVE_ERROR }));
      }
    }
  };
}
