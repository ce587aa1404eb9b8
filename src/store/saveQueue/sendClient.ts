import { clientsApi } from '../api/clientsApi';
import { getChangedFields } from '../clients/getChangedFields';
import type { PendingClient } from '../clients/pendingClient';
import { selectPendingClient } from '../clients/pendingClientsSlice';
import type { AppThunk } from '../createAppStore';
import { toRequestError, type RequestError } from '../http/requestError';

const { createClient, deleteClient, listClients, updateClient } = clientsApi.endpoints;

/** Sends a pending client and leaves the queue as it is. Every request is idempotent. Resolves to null on success. */
export function sendClient(client: PendingClient): AppThunk<Promise<RequestError | null>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(sendFields(client));
      await dispatch(reloadClientList());
      return null;
    } catch (error) {
      return toRequestError(error);
    } finally {
      // If the user deleted the client during the requests, that deletion can have overtaken the creation.
      if (!selectPendingClient(getState(), client.id)) {
        await dispatch(deleteClient.initiate(client.id, { track: false }));
      }
    }
  };
}

function sendFields({ id, fields }: PendingClient): AppThunk<Promise<void>> {
  return async dispatch => {
    const storedClient = await dispatch(createClient.initiate({ ...fields, id }, { track: false })).unwrap();
    // The server ignores the fields of a request whose client id it already has.
    const changes = getChangedFields(fields, storedClient);
    if (Object.keys(changes).length > 0) {
      await dispatch(updateClient.initiate({ ...changes, clientId: id }, { track: false })).unwrap();
    }
    await dispatch(clientsApi.util.upsertQueryData('getClient', id, { ...storedClient, ...changes }));
  };
}

/** The cached list takes over from the pending client, so the client stays listed if the connection drops next. */
function reloadClientList(): AppThunk<Promise<void>> {
  return async dispatch => {
    // A refetch would share a running request, which can have begun before the client was stored.
    await dispatch(clientsApi.util.getRunningQueryThunk('listClients', {}));
    await dispatch(listClients.initiate({}, { subscribe: false, forceRefetch: true })).unwrap();
  };
}
