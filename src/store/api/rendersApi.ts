import type { CreateRenderRequest, CreateReportRequest, Render, RenderPage } from '@patiowright/core';
import type { LocalFile } from '../../services/files';
import { api } from './api';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

type RenderUpload = CreateRenderRequest & {
  photo: LocalFile;
  overlay: LocalFile;
  onProgress: (sentFraction: number) => void;
};

const rendersApi = api.injectEndpoints({
  endpoints: build => ({
    listRenders: build.infiniteQuery<RenderPage, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: designId, pageParam }) => ({ path: '/v1/renders', params: { designId, cursor: pageParam } }),
      providesTags: ['Render'],
    }),
    createRender: build.mutation<Render, RenderUpload>({
      query: ({ id, designId, version, photo, overlay, onProgress }) => ({
        method: 'POST',
        path: '/v1/renders',
        fields: { id, designId, version: String(version) },
        files: { photo, overlay },
        onProgress,
      }),
      invalidatesTags: ['Render'],
    }),
    retryRender: build.mutation<Render, string>({
      query: renderId => ({ method: 'POST', path: `/v1/renders/${renderId}/retry` }),
      invalidatesTags: ['Render'],
    }),
    deleteRender: build.mutation<null, string>({
      query: renderId => ({ method: 'DELETE', path: `/v1/renders/${renderId}` }),
      invalidatesTags: ['Render'],
    }),
    reportRender: build.mutation<null, CreateReportRequest & { renderId: string }>({
      query: ({ renderId, ...body }) => ({ method: 'POST', path: `/v1/renders/${renderId}/reports`, body }),
    }),
  }),
});

export const {
  useListRendersInfiniteQuery,
  useCreateRenderMutation,
  useRetryRenderMutation,
  useDeleteRenderMutation,
  useReportRenderMutation,
} = rendersApi;
