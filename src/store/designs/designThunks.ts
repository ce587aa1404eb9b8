import { designsApi } from '../api/designsApi';
import { selectPendingClient } from '../clients/pendingClientsSlice';
import type { AppThunk } from '../createAppStore';
import { flushDrafts, removeDraft, updateDraft } from '../drafts/draftThunks';
import { getErrorMessage } from '../http/getErrorMessage';
import { hasErrorCode } from '../http/requestError';
import { removePendingEdit } from '../quoteSettings/settingsThunks';
import { dropEntries, updateEntry } from '../saveQueue/queueThunks';
import { selectDesignEntries } from '../saveQueue/saveQueueSlice';
import { designsEvicted, designsReceived } from './designCacheSlice';
import { selectIsOnServer, selectUnsyncedDesigns } from './designSelectors';
import type { DesignClient, DesignDetails } from './designSnapshot';

/** Renames the design or changes its client. Resolves to the user's error message if the server does not accept it. */
export function updateDesignDetails(
  designId: string,
  changes: Partial<DesignDetails>,
): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    if (selectIsOnServer(getState(), designId)) {
      if (selectPendingClient(getState(), changes.client?.id)) {
        return 'This client hasn’t synced yet. You can add them to this design once they have.';
      }
      const request = { designId, name: changes.name, clientId: changes.client && changes.client.id };
      const { data, error } = await dispatch(designsApi.endpoints.updateDesign.initiate(request, { track: false }));
      if (!data) {
        return getErrorMessage(error);
      }
      dispatch(designsReceived([data]));
    }
    dispatch(updateSnapshots(designId, changes));
    return undefined;
  };
}

/** Replaces the client with `clientId` in every draft and queue entry. */
export function relinkUnsyncedDesigns(clientId: string, client: DesignClient | null): AppThunk {
  return (dispatch, getState) => {
    const linkedDesigns = selectUnsyncedDesigns(getState()).filter(design => design.client?.id === clientId);
    linkedDesigns.forEach(design => dispatch(updateSnapshots(design.id, { client })));
  };
}

function updateSnapshots(designId: string, changes: Partial<DesignDetails>): AppThunk {
  return (dispatch, getState) => {
    selectDesignEntries(getState(), designId).forEach(entry => dispatch(updateEntry(entry, changes)));
    dispatch(updateDraft(designId, changes));
    dispatch(flushDrafts());
  };
}

/** Resolves once no creation is in flight, to whether the server has just created this design. */
function waitForCreation(designId: string): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const { getRunningMutationsThunk, getRunningMutationThunk } = designsApi.util;
    const request = dispatch(getRunningMutationsThunk()).find(({ arg }) => arg.endpointName === 'createDesign');
    const creation = request && dispatch(getRunningMutationThunk('createDesign', request.requestId));
    return (await creation)?.data?.id === designId;
  };
}

/** Deletes the design with its unsynced work. Resolves to the user's error message if the server keeps it. */
export function deleteDesign(designId: string): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    // A deletion that overtook the design's creation would delete nothing.
    const wasJustCreated = await dispatch(waitForCreation(designId));
    // Also sent for a design that seems to be on this phone only, because the reply to its creation can have been lost.
    const request = dispatch(designsApi.endpoints.deleteDesign.initiate(designId, { track: false }));
    if (wasJustCreated || selectIsOnServer(getState(), designId)) {
      const { error } = await request;
      if (error && !hasErrorCode(error, 'notFound')) {
        return getErrorMessage(error);
      }
    }
    dispatch(removeLocalDesign(designId));
    return undefined;
  };
}

/** Removes everything that the phone holds of the design. */
export function removeLocalDesign(designId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(dropEntries(selectDesignEntries(getState(), designId)));
    dispatch(removeDraft(designId));
    dispatch(removePendingEdit(designId));
    dispatch(designsEvicted([designId]));
  };
}
