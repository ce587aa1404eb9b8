import { QueryStatus } from '@reduxjs/toolkit/query';
import { z } from 'zod';
import { MAX_PERSISTED_QUERY_COUNT, PERSISTED_ENDPOINT_NAMES } from '../../constants/offlineCache';
import { STORAGE_KEY_PREFIXES } from '../../constants/storageKeys';
import type { KeyValueStorage } from '../../services/storage';
import type { AppStore } from '../createAppStore';
import type { StoreDependencies } from '../dependencies';
import { observeState } from '../observeState';
import { createRecordStorage, type RecordStorage } from '../storage/recordStorage';
import { api } from './api';

type ApiState = ReturnType<typeof api.reducer>;

const persistedQuerySchema = z.object({
  cacheKey: z.string(),
  endpointName: z.enum(PERSISTED_ENDPOINT_NAMES),
  originalArgs: z.unknown().optional(),
  data: z.unknown().refine(data => data !== undefined),
  requestId: z.string(),
  startedTimeStamp: z.number(),
  fulfilledTimeStamp: z.number(),
});

const searchArgsSchema = z.object({ search: z.string().min(1) });

function createQueryStorage(storage: KeyValueStorage): RecordStorage<z.infer<typeof persistedQuerySchema>> {
  return createRecordStorage(storage, STORAGE_KEY_PREFIXES.cachedQuery, persistedQuerySchema);
}

/** Returns the initial RTK Query state, with the results that earlier launches stored. */
export function loadApiState(storage: KeyValueStorage): ApiState {
  const queryStorage = createQueryStorage(storage);
  const newestFirst = queryStorage
    .readRecords()
    .sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp);
  newestFirst.slice(MAX_PERSISTED_QUERY_COUNT).forEach(({ cacheKey }) => queryStorage.removeRecord(cacheKey));

  const entries = newestFirst
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(({ cacheKey, ...query }) => [cacheKey, { ...query, status: QueryStatus.fulfilled }]);
  return { ...api.reducer(undefined, api.util.resetApiState()), queries: Object.fromEntries(entries) };
}

/** Stores each new result of the endpoints in `PERSISTED_ENDPOINT_NAMES`, except search results. */
export function startQueryPersistence(store: AppStore, { storage }: StoreDependencies): () => void {
  const queryStorage = createQueryStorage(storage);

  function persistChangedQueries(queries: ApiState['queries'], previousQueries: ApiState['queries']): void {
    for (const [cacheKey, query] of Object.entries(queries)) {
      const previousQuery = previousQueries[cacheKey];
      const hasNewResult =
        query?.data !== previousQuery?.data || query?.fulfilledTimeStamp !== previousQuery?.fulfilledTimeStamp;
      if (hasNewResult) {
        persistQuery({ cacheKey, ...query });
      }
    }
  }

  function persistQuery(query: unknown): void {
    const { data: persistedQuery } = persistedQuerySchema.safeParse(query);
    if (!persistedQuery || searchArgsSchema.safeParse(persistedQuery.originalArgs).success) {
      return;
    }
    try {
      queryStorage.writeRecord(persistedQuery.cacheKey, persistedQuery);
    } catch {
      // The server holds this data, so a full device costs only the offline copy.
    }
  }

  return observeState(store, state => state.api.queries, persistChangedQueries);
}
