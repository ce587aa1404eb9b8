import type { Me, UpdateMeRequest } from '@patiowright/core';
import { api } from './api';

export const meApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<Me, void>({
      query: () => ({ path: '/v1/me' }),
      providesTags: ['Me'],
    }),
    updateMe: build.mutation<Me, UpdateMeRequest>({
      query: body => ({ method: 'PATCH', path: '/v1/me', body }),
      invalidatesTags: ['Me'],
    }),
  }),
});

export const { useGetMeQuery, useUpdateMeMutation } = meApi;
