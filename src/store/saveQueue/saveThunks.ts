import type { DesignSpec, DesignVersion, QuoteSettings } from '@patiowright/core';
import type { AppThunk } from '../createAppStore';
import { selectIsLocalOnly, selectLoadedDesign } from '../designs/designSelectors';
import { createSnapshot, UNCREATED_VERSION, type DesignDetails } from '../designs/designSnapshot';
import { takeSnapshot } from '../designs/takeSnapshot';
import { STORAGE_SAVE_ERROR } from '../drafts/draft';
import { removeDraft, updateDraft } from '../drafts/draftThunks';
import { copyQuoteSettings } from '../quoteSettings/copyQuoteSettings';
import { historyCleared } from '../workingDesign/workingDesignSlice';
import { enqueueEntry } from './queueThunks';
import { selectDesignEntries } from './saveQueueSlice';

/** Without `quoteSettings`, the design starts with the team's defaults. */
export type NewDesign = DesignDetails & { spec: DesignSpec; quoteSettings?: QuoteSettings };

/** Queues a new design and returns its id, or null when the device rejects the write. */
export function createDesign({ quoteSettings, ...design }: NewDesign): AppThunk<string | null> {
  return (dispatch, _getState, { services }) => {
    const snapshot = createSnapshot({ ...design, designId: services.createUuid(), baseVersion: UNCREATED_VERSION });
    const isQueued = dispatch(enqueueEntry({ ...snapshot, type: 'createDesign', note: null }));
    if (isQueued && quoteSettings) {
      dispatch(copyQuoteSettings(snapshot.designId, quoteSettings));
    }
    return isQueued ? snapshot.designId : null;
  };
}

/** Queues the working spec as the next version. Returns false, and keeps the draft, when the device rejects the write. */
export function saveDesign(designId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const wasCreateRejected = selectIsLocalOnly(state, designId) && selectDesignEntries(state, designId).length === 0;
    const type = wasCreateRejected ? 'createDesign' : 'saveVersion';
    const isQueued = dispatch(enqueueEntry({ ...takeSnapshot(state, designId), type, note: null }));
    dispatch(isQueued ? removeDraft(designId) : updateDraft(designId, { saveError: STORAGE_SAVE_ERROR }));
    return isQueued;
  };
}

/** Queues an earlier version as the next one. Unsaved changes become a version first, so that they are not lost. */
export function restoreVersion({ designId, version, spec }: DesignVersion): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectLoadedDesign(getState(), designId).hasUnsavedChanges && !dispatch(saveDesign(designId))) {
      return false;
    }
    dispatch(historyCleared(designId));
    const note = `Restored from version ${version}`;
    return dispatch(enqueueEntry({ ...takeSnapshot(getState(), designId), type: 'saveVersion', spec, note }));
  };
}
