import type { Design } from '@patiowright/core';
import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../services/storage';
import { clientDequeued, clientQueued } from '../clients/pendingClientsSlice';
import type { RequestError } from '../http/requestError';
import type { RootState } from '../rootReducer';
import { createQueueStorage, type QueueEntry } from './queueEntry';

/** Why a pending client, or the first entry of a design, is still in the queue, and when it is sent again. */
export type SendFailure = { error: RequestError; failureCount: number; retryAtMs: number };

/** The version that an entry became, and the design as the server held it afterwards. */
export type StoredSave = { version: number; design: Design };

type SaveQueueState = {
  /** Oldest first. */
  entries: QueueEntry[];
  /** By the id of the design or the client. */
  failures: Partial<Record<string, SendFailure>>;
};

const INITIAL_STATE: SaveQueueState = { entries: [], failures: {} };
const NO_ENTRIES: QueueEntry[] = [];

export const saveQueueSlice = createSlice({
  name: 'saveQueue',
  initialState: INITIAL_STATE,
  reducers: {
    entryAdded: (state, { payload: entry }: PayloadAction<QueueEntry>) => {
      state.entries.push(entry);
    },
    entryUpdated: (state, { payload: updatedEntry }: PayloadAction<QueueEntry>) => {
      state.entries = state.entries.map(entry => (entry.id === updatedEntry.id ? updatedEntry : entry));
    },
    entryStored: (state, { payload }: PayloadAction<StoredSave & { entry: QueueEntry }>) => {
      removeEntry(state, payload.entry);
    },
    entryDropped: (state, { payload: entry }: PayloadAction<QueueEntry>) => {
      removeEntry(state, entry);
    },
    sendFailed: (state, { payload }: PayloadAction<{ resourceId: string; failure: SendFailure }>) => {
      state.failures[payload.resourceId] = payload.failure;
    },
    retryRequested: state => {
      state.failures = {};
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(clientQueued, clientDequeued), (state, { payload: client }) => {
      delete state.failures[client.id];
    }),
  selectors: {
    selectQueueEntries: state => state.entries,
    selectSendFailures: state => state.failures,
    selectSendFailure: (state, resourceId: string) => state.failures[resourceId],
  },
});

function removeEntry(state: SaveQueueState, { id, designId }: QueueEntry): void {
  state.entries = state.entries.filter(entry => entry.id !== id);
  delete state.failures[designId];
}

export const { entryAdded, entryUpdated, entryStored, entryDropped, sendFailed, retryRequested } =
  saveQueueSlice.actions;
export const { selectQueueEntries, selectSendFailures, selectSendFailure } = saveQueueSlice.selectors;

export const selectEntriesByDesignId = createSelector([selectQueueEntries], entries => {
  const entriesByDesignId = new Map<string, QueueEntry[]>();
  for (const entry of entries) {
    entriesByDesignId.set(entry.designId, [...(entriesByDesignId.get(entry.designId) ?? []), entry]);
  }
  return entriesByDesignId;
});

export function selectDesignEntries(state: RootState, designId: string): QueueEntry[] {
  return selectEntriesByDesignId(state).get(designId) ?? NO_ENTRIES;
}

export function loadSaveQueueState(storage: KeyValueStorage): SaveQueueState {
  const entries = createQueueStorage(storage).readRecords();
  return { ...INITIAL_STATE, entries: entries.sort((first, second) => first.sequence - second.sequence) };
}
