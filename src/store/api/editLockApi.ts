import type { DesignLock } from '@patiowright/core';
import { api } from './api';

export const editLockApi = api.injectEndpoints({
  endpoints: build => ({
    // The request is idempotent. As a query, it is repeated on reconnecting and on returning to the foreground.
    acquireEditLock: build.query<DesignLock, string>({
      query: designId => ({ method: 'PUT', path: `/v1/designs/${designId}/lock` }),
      keepUnusedDataFor: 0,
    }),
    releaseEditLock: build.mutation<void, string>({
      query: designId => ({ method: 'DELETE', path: `/v1/designs/${designId}/lock` }),
    }),
  }),
});
