import { QueryStatus } from '@reduxjs/toolkit/query';
import { z } from 'zod';
import { MAX_PERSISTED_QUERY_COUNT, PERSISTED_ENDPOINT_NAMES } from '../../constants/offlineCache';
import { STORAGE_KEY_PREFIXES } from '../../constants/storageKeys';
import type { KeyValueStorage } from '../../services/storage';
import type { AppStore } from '../createAppStore';
import type { StoreDependencies } from '../dependencies';
import { observeState } from '../observeState';
import { createRecordStorage, type RecordStorage } from '../storage/recordStorage';
import { tryWriteRecord } from '../storage/tryWriteRecord';
import { api, queriesRestored, type ApiState } from './api';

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

type PersistedQuery = z.infer<typeof persistedQuerySchema>;
type Queries = ApiState['queries'];

function createQueryStorage(storage: KeyValueStorage): RecordStorage<PersistedQuery> {
  return createRecordStorage(storage, STORAGE_KEY_PREFIXES.cachedQuery, persistedQuerySchema);
}

/** Returns the results under `cacheKeys` that belong to `PERSISTED_ENDPOINT_NAMES`, except search results. */
function pickPersistedQueries(queries: Queries, cacheKeys: string[]): PersistedQuery[] {
  return cacheKeys
    .flatMap(cacheKey => persistedQuerySchema.safeParse({ cacheKey, ...queries[cacheKey] }).data ?? [])
    .filter(query => !searchArgsSchema.safeParse(query.originalArgs).success);
}

function buildApiState(queries: PersistedQuery[]): ApiState {
  const entries = queries.map(({ cacheKey, ...query }) => [cacheKey, { ...query, status: QueryStatus.fulfilled }]);
  return { ...api.reducer(undefined, api.util.resetApiState()), queries: Object.fromEntries(entries) };
}

/** Returns the initial RTK Query state, with the results that earlier launches stored. */
export function loadApiState(storage: KeyValueStorage): ApiState {
  const queryStorage = createQueryStorage(storage);
  const newestFirst = queryStorage
    .readRecords()
    .sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp);
  newestFirst.slice(MAX_PERSISTED_QUERY_COUNT).forEach(({ cacheKey }) => queryStorage.removeRecord(cacheKey));
  return buildApiState(newestFirst.slice(0, MAX_PERSISTED_QUERY_COUNT));
}

/** Keeps query results available without a connection, during this launch and the next. */
export function startQueryPersistence(store: AppStore, { storage }: StoreDependencies): () => void {
  const queryStorage = createQueryStorage(storage);

  function storeNewResults(queries: Queries, previousQueries: Queries): void {
    const changedKeys = Object.keys(queries).filter(
      key =>
        queries[key]?.data !== previousQueries[key]?.data ||
        queries[key]?.fulfilledTimeStamp !== previousQueries[key]?.fulfilledTimeStamp,
    );
    // The server holds this data, so a rejected write costs only the offline copy.
    pickPersistedQueries(queries, changedKeys).forEach(query => tryWriteRecord(queryStorage, query.cacheKey, query));
  }

  // RTK Query evicts a stale result that no mounted screen uses, which would leave that screen empty offline.
  function restoreEvictedResults(queries: Queries, previousQueries: Queries): void {
    const evictedKeys = Object.keys(previousQueries).filter(key => !queries[key]);
    const evictedQueries = pickPersistedQueries(previousQueries, evictedKeys);
    if (evictedQueries.length > 0) {
      store.dispatch(queriesRestored(buildApiState(evictedQueries)));
    }
  }

  return observeState(
    store,
    state => state.api.queries,
    (queries, previousQueries) => {
      storeNewResults(queries, previousQueries);
      restoreEvictedResults(queries, previousQueries);
    },
  );
}
