import type { CreateDesignRequest, Design, DesignListQuery, Page, UpdateDesignRequest } from '@patiowright/core';
import { cacheDesignPages, cacheDesigns } from '../designs/cacheDesigns';
import { designsEvicted } from '../designs/designCacheSlice';
import { hasErrorCode } from '../http/requestError';
import { api } from './api';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export type DesignFilter = Pick<DesignListQuery, 'search' | 'clientId'>;

/** Screens read designs from the design cache, which these endpoints fill. Saves are sent by the save queue only. */
export const designsApi = api.injectEndpoints({
  endpoints: build => ({
    listDesigns: build.infiniteQuery<Page<Design>, DesignFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({ path: '/v1/designs', params: { ...queryArg, cursor: pageParam } }),
      providesTags: [{ type: 'Design', id: 'LIST' }],
      onQueryStarted: (filter, { dispatch, getCacheEntry, queryFulfilled }) =>
        dispatch(
          cacheDesignPages({
            isFiltered: Boolean(filter.search || filter.clientId),
            previousPages: getCacheEntry().data?.pages ?? [],
            queryFulfilled,
          }),
        ),
    }),
    getDesign: build.query<Design, string>({
      query: designId => ({ path: `/v1/designs/${designId}` }),
      providesTags: (_design, _error, id) => [{ type: 'Design', id }],
      onQueryStarted: async (designId, { dispatch, getCacheEntry, queryFulfilled }) => {
        try {
          const { data: design } = await queryFulfilled;
          await dispatch(cacheDesigns([design]));
        } catch {
          if (hasErrorCode(getCacheEntry().error, 'notFound')) {
            dispatch(designsEvicted([designId]));
          }
        }
      },
    }),
    // A mutation, because a query would share a request that began before the save that it must reflect.
    reloadDesign: build.mutation<Design, string>({
      query: designId => ({ path: `/v1/designs/${designId}` }),
    }),
    createDesign: build.mutation<Design, CreateDesignRequest>({
      query: body => ({ method: 'POST', path: '/v1/designs', body }),
      invalidatesTags: (_design, error) => (error ? [] : ['Me', 'Client']),
    }),
    updateDesign: build.mutation<Design, UpdateDesignRequest & { designId: string }>({
      query: ({ designId, ...body }) => ({ method: 'PATCH', path: `/v1/designs/${designId}`, body }),
      invalidatesTags: (_design, error) => (error ? [] : ['Client']),
    }),
    deleteDesign: build.mutation<void, string>({
      query: designId => ({ method: 'DELETE', path: `/v1/designs/${designId}` }),
      invalidatesTags: (_result, error) => (error ? [] : ['Me', 'Client', { type: 'Design', id: 'LIST' }]),
    }),
  }),
});

export const { useListDesignsInfiniteQuery, useGetDesignQuery } = designsApi;
