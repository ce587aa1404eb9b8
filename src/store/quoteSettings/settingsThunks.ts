import { mergeQuoteSettingsPatches, type QuoteSettingsPatch } from '@patiowright/core';
import { quoteSettingsApi } from '../api/quoteSettingsApi';
import type { AppThunk } from '../createAppStore';
import { cacheDesigns } from '../designs/cacheDesigns';
import { selectDraft } from '../drafts/draftsSlice';
import { updateDraft } from '../drafts/draftThunks';
import { toRequestError, type RequestError, type RequestErrorCode } from '../http/requestError';
import { selectDesignEntries } from '../saveQueue/saveQueueSlice';
import { tryWriteRecord } from '../storage/tryWriteRecord';
import { createPendingEditStorage, type PendingEdit } from './pendingEdit';
import { editChanged, editFailed, editRemoved, selectEditFailure, selectPendingEdit } from './quoteSettingsSlice';

const REJECTION_CODES: RequestErrorCode[] = ['invalidQuoteSettings', 'invalidRequest', 'notFound', 'planRequired'];

/** Applies `patch` at once, and returns whether the device stored it. It is sent to the server in either case. */
export function editQuoteSettings(designId: string, patch: QuoteSettingsPatch): AppThunk<boolean> {
  return (dispatch, getState, { storage }) => {
    const earlierPatch = selectPendingEdit(getState(), designId)?.patch ?? {};
    const edit: PendingEdit = { schemaVersion: 1, designId, patch: mergeQuoteSettingsPatches(earlierPatch, patch) };
    dispatch(editChanged(edit));
    return tryWriteRecord(createPendingEditStorage(storage), designId, edit);
  };
}

export function removePendingEdit(designId: string): AppThunk {
  return (dispatch, _getState, { storage }) => {
    createPendingEditStorage(storage).removeRecord(designId);
    dispatch(editRemoved(designId));
  };
}

/** Resolves to null once the server has stored the edit and the design cache holds the result. */
export function sendPendingEdit(edit: PendingEdit): AppThunk<Promise<RequestError | null>> {
  return async dispatch => {
    const request = quoteSettingsApi.endpoints.patchQuoteSettings.initiate(edit, { track: false });
    const { data: design, error } = await dispatch(request);
    if (!design) {
      return toRequestError(error);
    }
    await dispatch(cacheDesigns([design]));
    dispatch(updateDraft(design.id, { quoteSettings: design.quoteSettings }));
    return null;
  };
}

/** Applies the result of `sendPendingEdit`. An edit that has grown since stays pending, whatever the result. */
export function settlePendingEdit(edit: PendingEdit, error: RequestError | null): AppThunk {
  return (dispatch, getState) => {
    const { designId } = edit;
    if (selectPendingEdit(getState(), designId) !== edit) {
      return;
    }
    // The edit of a deleted design is kept for as long as the user can save that design as a new one.
    const hasUnsyncedSpec = selectDraft(getState(), designId) || selectDesignEntries(getState(), designId).length > 0;
    if (!error || (error.code === 'notFound' && !hasUnsyncedSpec)) {
      dispatch(removePendingEdit(designId));
      return;
    }
    const failureCount = (selectEditFailure(getState(), designId)?.failureCount ?? 0) + 1;
    const isRejected = REJECTION_CODES.includes(error.code);
    dispatch(editFailed({ designId, failure: { error, failureCount, isRejected } }));
  };
}
