import type { Me, UpdateMeRequest } from '@patiowright/core';
import type { RootState } from '../rootReducer';
import { api } from './api';

export const meApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<Me, void>({
      query: () => ({ path: '/v1/me' }),
      providesTags: ['Me'],
    }),
    updateMe: build.mutation<Me, UpdateMeRequest>({
      query: body => ({ method: 'PATCH', path: '/v1/me', body }),
      // The account type decides whether a design's prices include its markup.
      invalidatesTags: (_me, _error, { accountType }) => (accountType ? ['Me', 'Design'] : ['Me']),
    }),
  }),
});

export const { useGetMeQuery, useUpdateMeMutation } = meApi;

const selectMeQuery = meApi.endpoints.getMe.select();

export function selectMe(state: RootState): Me | undefined {
  return selectMeQuery(state).data;
}
