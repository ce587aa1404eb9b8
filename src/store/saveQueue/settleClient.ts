import { dequeueClient } from '../clients/clientThunks';
import type { PendingClient } from '../clients/pendingClient';
import { selectPendingClient } from '../clients/pendingClientsSlice';
import type { AppThunk } from '../createAppStore';
import type { RequestError } from '../http/requestError';
import { scheduleRetry } from './queueThunks';
import { noticePublished } from './saveNoticeSlice';
import { isPermanentError } from './sendErrors';

/** Applies the result of `sendClient`. A rejected client stays pending, until the user edits or deletes it. */
export function settleClient(client: PendingClient, error: RequestError | null): AppThunk {
  return (dispatch, getState) => {
    const wasChangedDuringRequest = selectPendingClient(getState(), client.id) !== client;
    if (wasChangedDuringRequest) {
      return;
    }
    if (!error) {
      dispatch(dequeueClient(client));
      return;
    }
    dispatch(scheduleRetry(client.id, error));
    if (isPermanentError(error)) {
      dispatch(noticePublished({ type: 'clientRejected', clientName: client.fields.name, error }));
    }
  };
}
