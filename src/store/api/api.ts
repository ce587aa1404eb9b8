import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  type BaseQueryApi,
  type BaseQueryFn,
  type CombinedState,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import { requestSettled } from '../connection/connectionSlice';
import type { StoreDependencies } from '../dependencies';
import type { RequestError, RequestErrorCode } from '../http/requestError';
import type { ApiRequest } from '../http/sendRequest';

export type ApiState = CombinedState<EndpointDefinitions, string, 'api'>;

/** Each means that the plan, the design count, the role or the consent has changed since this phone loaded it. */
const STALE_ACCOUNT_CODES: RequestErrorCode[] = [
  'planRequired',
  'planLimitExceeded',
  'adminRequired',
  'aiConsentRequired',
];

/** Adds the payload's query results to the cache. */
export const queriesRestored = createAction<ApiState>('api/queriesRestored');

/** RTK Query types `extra` as unknown; `createAppStore` always passes the store's dependencies. */
export function getDependencies({ extra }: Pick<BaseQueryApi, 'extra'>): StoreDependencies {
  return extra as StoreDependencies;
}

const sendQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = async (request, queryApi) => {
  const result = await getDependencies(queryApi).sendRequest(request);
  queryApi.dispatch(requestSettled({ isServerReachable: result.error?.code !== 'unreachable' }));
  if (result.error && STALE_ACCOUNT_CODES.includes(result.error.code)) {
    queryApi.dispatch(api.util.invalidateTags(['Me']));
  }
  return result;
};

/** Each resource injects its endpoints from its own module in this directory. */
export const api = createApi({
  baseQuery: sendQuery,
  tagTypes: [
    'Me',
    'Team',
    'Invitation',
    'Catalog',
    'Design',
    'Version',
    'Client',
    'Quote',
    'Order',
    'CompanyProfile',
    'Render',
  ],
  // Cached data shows at once, also offline, while a request refreshes it.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: action => (queriesRestored.match(action) ? action.payload : undefined),
  endpoints: () => ({}),
});
