import { createEntityAdapter, createSlice, type EntityState, type PayloadAction } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../services/storage';
import type { RootState } from '../rootReducer';
import { createPendingClientStorage, type PendingClient } from './pendingClient';

const adapter = createEntityAdapter<PendingClient>({
  sortComparer: (first, second) => first.createdAt.localeCompare(second.createdAt),
});

export const pendingClientsSlice = createSlice({
  name: 'pendingClients',
  initialState: adapter.getInitialState(),
  reducers: {
    clientQueued: (state, { payload: client }: PayloadAction<PendingClient>) => adapter.setOne(state, client),
    clientDequeued: (state, { payload: client }: PayloadAction<PendingClient>) => adapter.removeOne(state, client.id),
  },
});

export const { clientQueued, clientDequeued } = pendingClientsSlice.actions;
export const { selectAll: selectPendingClients } = adapter.getSelectors((state: RootState) => state.pendingClients);

export function selectPendingClient(state: RootState, clientId: string | undefined): PendingClient | undefined {
  return clientId ? state.pendingClients.entities[clientId] : undefined;
}

export function loadPendingClientsState(storage: KeyValueStorage): EntityState<PendingClient, string> {
  return adapter.getInitialState({}, createPendingClientStorage(storage).readRecords());
}
