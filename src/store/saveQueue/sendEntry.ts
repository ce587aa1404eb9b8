import { FIRST_VERSION, type Design } from '@patiowright/core';
import isEqual from 'fast-deep-equal';
import { designsApi } from '../api/designsApi';
import { versionsApi } from '../api/versionsApi';
import { selectPendingClient } from '../clients/pendingClientsSlice';
import type { AppThunk } from '../createAppStore';
import { loadMissingProducts } from '../designs/cacheDesigns';
import { hasErrorCode, toRequestError } from '../http/requestError';
import type { ApiResult } from '../http/sendRequest';
import type { QueueEntry } from './queueEntry';
import { selectDesignEntries, type StoredSave } from './saveQueueSlice';

const { createDesign, reloadDesign, updateDesign } = designsApi.endpoints;
const { saveVersion } = versionsApi.endpoints;

/** No component reads the results of these requests, so they stay out of the store. */
const UNTRACKED = { track: false };

/** Sends one entry and leaves the queue as it is. Every request is idempotent, so it can be repeated after any failure. */
export function sendEntry(entry: QueueEntry): AppThunk<Promise<ApiResult<StoredSave>>> {
  return async dispatch => {
    try {
      const storedSave = await dispatch(entry.type === 'createDesign' ? sendDesign(entry) : sendVersion(entry));
      await dispatch(loadMissingProducts([storedSave.design]));
      return { data: storedSave };
    } catch (error) {
      return { error: toRequestError(error) };
    }
  };
}

function sendDesign(entry: QueueEntry): AppThunk<Promise<StoredSave>> {
  return async dispatch => {
    const request = { id: entry.designId, name: entry.name, clientId: entry.client?.id, spec: entry.spec };
    const createdDesign = await dispatch(createDesign.initiate(request, UNTRACKED)).unwrap();
    const design = await dispatch(sendChangedDetails(createdDesign));
    // The server ignores the spec of a request whose design id it already has.
    const wasSpecIgnored = design.currentVersion === FIRST_VERSION && !isEqual(design.spec, entry.spec);
    return wasSpecIgnored ? dispatch(sendVersion(entry)) : { version: FIRST_VERSION, design };
  };
}

/** Sends a name or client that the user changed after the server had received the first request for `design`. */
function sendChangedDetails(design: Design): AppThunk<Promise<Design>> {
  return async (dispatch, getState) => {
    const { name, client } = selectDesignEntries(getState(), design.id).at(0) ?? design;
    if (name === design.name && client?.id === design.client?.id) {
      return design;
    }
    // The retry follows the client's creation.
    if (selectPendingClient(getState(), client?.id)) {
      throw new Error(`Client is pending: clientId=${client?.id}, designId=${design.id}`);
    }
    const request = { designId: design.id, name, clientId: client?.id ?? null };
    const { data: updatedDesign, error } = await dispatch(updateDesign.initiate(request, UNTRACKED));
    // notFound means that the client has been deleted, which leaves the design stored without one.
    if (error && !hasErrorCode(error, 'notFound')) {
      throw error;
    }
    return updatedDesign ?? design;
  };
}

function sendVersion(entry: QueueEntry): AppThunk<Promise<StoredSave>> {
  return async dispatch => {
    const { id: idempotencyKey, designId, spec, note } = entry;
    const request = { designId, idempotencyKey, spec, note, baseVersion: Math.max(entry.baseVersion, FIRST_VERSION) };
    const { data, error } = await dispatch(saveVersion.initiate(request, UNTRACKED));
    if (hasErrorCode(error, 'versionConflict')) {
      return dispatch(sendVersion({ ...entry, baseVersion: error.currentVersion }));
    }
    if (!data) {
      throw error;
    }
    return { version: data.version, design: await dispatch(reloadDesign.initiate(designId, UNTRACKED)).unwrap() };
  };
}
