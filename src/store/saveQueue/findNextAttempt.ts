import type { PendingClient } from '../clients/pendingClient';
import { selectPendingClient, selectPendingClients } from '../clients/pendingClientsSlice';
import type { RootState } from '../rootReducer';
import type { QueueEntry } from './queueEntry';
import { selectEntriesByDesignId, selectSendFailure } from './saveQueueSlice';
import { isPermanentError } from './sendErrors';

export type Attempt = ({ client: PendingClient } | { entry: QueueEntry }) & { dueAtMs: number };

function selectDueAtMs(state: RootState, resourceId: string): number {
  return selectSendFailure(state, resourceId)?.retryAtMs ?? 0;
}

function listClientAttempts(state: RootState): Attempt[] {
  return selectPendingClients(state)
    .filter(client => !isPermanentError(selectSendFailure(state, client.id)?.error))
    .map(client => ({ client, dueAtMs: selectDueAtMs(state, client.id) }));
}

/**
 * Only the first entry of each design is eligible, so a design that waits for a retry delays no other.
 * It waits for a pending client, because the server unlinks a design whose client it does not have.
 */
function listEntryAttempts(state: RootState): Attempt[] {
  return [...selectEntriesByDesignId(state).values()]
    .map(([entry]) => entry)
    .filter(entry => !selectPendingClient(state, entry.client?.id))
    .map(entry => ({ entry, dueAtMs: selectDueAtMs(state, entry.designId) }));
}

/** Returns the attempt that is due first. Among equals, clients come first, and then entries in queue order. */
export function findNextAttempt(state: RootState): Attempt | undefined {
  const attempts = [...listClientAttempts(state), ...listEntryAttempts(state)];
  const earliestDueAtMs = Math.min(...attempts.map(attempt => attempt.dueAtMs));
  return attempts.find(attempt => attempt.dueAtMs === earliestDueAtMs);
}
