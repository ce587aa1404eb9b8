import type { Client } from '@patiowright/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectIsOnline } from '../connection/connectionSlice';
import type { SaveStatus } from '../designs/localDesign';
import type { RequestError } from '../http/requestError';
import type { RootState } from '../rootReducer';
import { selectQueueEntries, selectSendFailures } from '../saveQueue/saveQueueSlice';
import { isPermanentError } from '../saveQueue/sendErrors';
import { selectPendingClients } from './pendingClientsSlice';

export type UnsyncedClient = Client & {
  saveStatus: Extract<SaveStatus, 'saving' | 'waiting' | 'notSaved'>;
  /** The error of the last attempt to send the client. */
  sendError: RequestError | undefined;
};

/** A client as the screens show it. One that the server has confirmed has no `saveStatus`. */
export type LocalClient = Client & Partial<UnsyncedClient>;

function getSaveStatus(isOnline: boolean, sendError: RequestError | undefined): UnsyncedClient['saveStatus'] {
  if (isPermanentError(sendError)) {
    return 'notSaved';
  }
  return isOnline && !sendError ? 'saving' : 'waiting';
}

/** The pending clients, oldest first. */
export const selectUnsyncedClients = createSelector(
  [selectPendingClients, selectQueueEntries, selectSendFailures, selectIsOnline],
  (clients, entries, failures, isOnline): UnsyncedClient[] =>
    clients.map(({ id, fields, createdAt }) => ({
      ...fields,
      id,
      createdAt,
      updatedAt: createdAt,
      designCount: entries.filter(entry => entry.type === 'createDesign' && entry.client?.id === id).length,
      saveStatus: getSaveStatus(isOnline, failures[id]?.error),
      sendError: failures[id]?.error,
    })),
);

export function selectUnsyncedClient(state: RootState, clientId: string | undefined): UnsyncedClient | undefined {
  return selectUnsyncedClients(state).find(client => client.id === clientId);
}
