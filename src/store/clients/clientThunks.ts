import type { ClientFields, UpdateClientRequest } from '@patiowright/core';
import { clientsApi } from '../api/clientsApi';
import type { AppThunk } from '../createAppStore';
import { relinkUnsyncedDesigns } from '../designs/designThunks';
import { STORAGE_SAVE_ERROR } from '../drafts/draft';
import { getErrorMessage } from '../http/getErrorMessage';
import { hasErrorCode } from '../http/requestError';
import { tryWriteRecord } from '../storage/tryWriteRecord';
import { createPendingClientStorage, type PendingClient } from './pendingClient';
import { clientDequeued, clientQueued, selectPendingClient } from './pendingClientsSlice';

/** Writes the client to the device, and only then queues it. Returns the user's error message if the write fails. */
function enqueueClient(client: PendingClient): AppThunk<string | undefined> {
  return (dispatch, _getState, { storage }) => {
    if (!tryWriteRecord(createPendingClientStorage(storage), client.id, client)) {
      return STORAGE_SAVE_ERROR.message;
    }
    dispatch(clientQueued(client));
    return undefined;
  };
}

export function dequeueClient(client: PendingClient): AppThunk {
  return (dispatch, _getState, { storage }) => {
    createPendingClientStorage(storage).removeRecord(client.id);
    dispatch(clientDequeued(client));
  };
}

/** Queues a new client, online or not. Returns the user's error message if the device rejects the write. */
export function createClient(clientId: string, fields: ClientFields): AppThunk<string | undefined> {
  return enqueueClient({ schemaVersion: 1, id: clientId, fields, createdAt: new Date().toISOString() });
}

/** Changes a pending client on the device, and any other on the server. Resolves to the user's error message, if any. */
export function updateClient(clientId: string, changes: UpdateClientRequest): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    const pendingClient = selectPendingClient(getState(), clientId);
    const errorMessage = pendingClient
      ? dispatch(enqueueClient({ ...pendingClient, fields: { ...pendingClient.fields, ...changes } }))
      : await dispatch(sendChanges(clientId, changes));
    if (!errorMessage && changes.name) {
      dispatch(relinkUnsyncedDesigns(clientId, { id: clientId, name: changes.name }));
    }
    return errorMessage;
  };
}

function sendChanges(clientId: string, changes: UpdateClientRequest): AppThunk<Promise<string | undefined>> {
  return async dispatch => {
    const request = clientsApi.endpoints.updateClient.initiate({ ...changes, clientId }, { track: false });
    const { error } = await dispatch(request);
    return error && getErrorMessage(error);
  };
}

/** Deletes the client and unlinks its designs. Resolves to the user's error message if the server keeps it. */
export function deleteClient(clientId: string): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    const pendingClient = selectPendingClient(getState(), clientId);
    // Also sent for a pending client, because the reply to its creation can have been lost.
    const request = dispatch(clientsApi.endpoints.deleteClient.initiate(clientId, { track: false }));
    const error = pendingClient ? undefined : (await request).error;
    if (error && !hasErrorCode(error, 'notFound')) {
      return getErrorMessage(error);
    }
    dispatch(relinkUnsyncedDesigns(clientId, null));
    if (pendingClient) {
      dispatch(dequeueClient(pendingClient));
    }
    return undefined;
  };
}
