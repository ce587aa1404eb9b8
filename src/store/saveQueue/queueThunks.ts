import type { AppThunk } from '../createAppStore';
import type { RequestError } from '../http/requestError';
import { tryWriteRecord } from '../storage/tryWriteRecord';
import { createQueueStorage, type QueueEntry } from './queueEntry';
import {
  entryAdded,
  entryDropped,
  entryUpdated,
  selectQueueEntries,
  selectSendFailure,
  sendFailed,
} from './saveQueueSlice';
import { getRetryDelayMs } from './sendErrors';

/** Writes the entry to the device, and only then queues it. Returns false when the device rejects the write. */
export function enqueueEntry(fields: Omit<QueueEntry, 'id' | 'sequence'>): AppThunk<boolean> {
  return (dispatch, getState, { services, storage }) => {
    const lastSequence = selectQueueEntries(getState()).at(-1)?.sequence ?? 0;
    const entry = { ...fields, id: services.createUuid(), sequence: lastSequence + 1 };
    const isWritten = tryWriteRecord(createQueueStorage(storage), entry.id, entry);
    if (isWritten) {
      dispatch(entryAdded(entry));
    }
    return isWritten;
  };
}

/** For changes that leave the spec alone: if the device rejects the write, they last until the next launch. */
export function updateEntry(entry: QueueEntry, changes: Partial<Omit<QueueEntry, 'spec'>>): AppThunk {
  return (dispatch, _getState, { storage }) => {
    const updatedEntry = { ...entry, ...changes };
    tryWriteRecord(createQueueStorage(storage), entry.id, updatedEntry);
    dispatch(entryUpdated(updatedEntry));
  };
}

export function dropEntries(entries: QueueEntry[]): AppThunk {
  return (dispatch, _getState, { storage }) => {
    for (const entry of entries) {
      createQueueStorage(storage).removeRecord(entry.id);
      dispatch(entryDropped(entry));
    }
  };
}

export function scheduleRetry(resourceId: string, error: RequestError): AppThunk {
  return (dispatch, getState) => {
    const failureCount = (selectSendFailure(getState(), resourceId)?.failureCount ?? 0) + 1;
    const retryAtMs = Date.now() + getRetryDelayMs(error, failureCount);
    dispatch(sendFailed({ resourceId, failure: { error, failureCount, retryAtMs } }));
  };
}
