import type {
  DesignVersion,
  Page,
  SaveVersionRequest,
  SaveVersionResponse,
  UploadThumbnailResponse,
} from '@patiowright/core';
import type { LocalFile } from '../../services/files';
import { loadMissingProducts } from '../designs/cacheDesigns';
import { api } from './api';
import { CURSOR_PAGINATION, flattenPages, type Cursor } from './pagination';

export type ThumbnailUpload = { designId: string; version: number; image: LocalFile };

export const versionsApi = api.injectEndpoints({
  endpoints: build => ({
    listVersions: build.infiniteQuery<Page<DesignVersion>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: designId, pageParam }) => ({
        path: `/v1/designs/${designId}/versions`,
        params: { cursor: pageParam },
      }),
      providesTags: (_pages, _error, designId) => [{ type: 'Version', id: designId }],
      onQueryStarted: async (_designId, { dispatch, queryFulfilled }) => {
        try {
          const { data } = await queryFulfilled;
          await dispatch(loadMissingProducts(flattenPages(data) ?? []));
        } catch {
          // Both requests are repeated on reconnecting and on returning to the foreground.
        }
      },
    }),
    saveVersion: build.mutation<SaveVersionResponse, SaveVersionRequest & { designId: string }>({
      query: ({ designId, ...body }) => ({ method: 'POST', path: `/v1/designs/${designId}/versions`, body }),
      invalidatesTags: (_result, error, { designId }) => (error ? [] : [{ type: 'Version', id: designId }]),
    }),
    uploadThumbnail: build.mutation<UploadThumbnailResponse, ThumbnailUpload>({
      query: ({ designId, version, image }) => ({
        method: 'PUT',
        path: `/v1/designs/${designId}/versions/${version}/thumbnail`,
        files: { image },
      }),
      invalidatesTags: (_result, error, { designId }) => (error ? [] : [{ type: 'Version', id: designId }]),
    }),
  }),
});

export const { useListVersionsInfiniteQuery } = versionsApi;
