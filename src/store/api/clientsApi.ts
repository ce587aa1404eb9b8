import {
  MAX_PAGE_SIZE,
  type Client,
  type CreateClientRequest,
  type Page,
  type SearchQuery,
  type UpdateClientRequest,
} from '@patiowright/core';
import { api } from './api';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const clientsApi = api.injectEndpoints({
  endpoints: build => ({
    listClients: build.infiniteQuery<Page<Client>, Pick<SearchQuery, 'search'>, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      // The loaded pages are all that an offline search covers, so they are as large as the server allows.
      query: ({ queryArg, pageParam }) => ({
        path: '/v1/clients',
        params: { ...queryArg, cursor: pageParam, limit: MAX_PAGE_SIZE },
      }),
      providesTags: [{ type: 'Client', id: 'LIST' }],
    }),
    getClient: build.query<Client, string>({
      query: clientId => ({ path: `/v1/clients/${clientId}` }),
      providesTags: (_client, _error, id) => [{ type: 'Client', id }],
    }),
    // Sent by the save queue only, which then reloads the list.
    createClient: build.mutation<Client, CreateClientRequest>({
      query: body => ({ method: 'POST', path: '/v1/clients', body }),
    }),
    updateClient: build.mutation<Client, UpdateClientRequest & { clientId: string }>({
      query: ({ clientId, ...body }) => ({ method: 'PATCH', path: `/v1/clients/${clientId}`, body }),
      invalidatesTags: (_client, error) => (error ? [] : ['Client', 'Design']),
    }),
    deleteClient: build.mutation<void, string>({
      query: clientId => ({ method: 'DELETE', path: `/v1/clients/${clientId}` }),
      invalidatesTags: [{ type: 'Client', id: 'LIST' }, 'Design'],
    }),
  }),
});

export const { useListClientsInfiniteQuery, useGetClientQuery } = clientsApi;
