import type { Page, ReceivedInvitation } from '@patiowright/core';
import { api } from './api';

const accountApi = api.injectEndpoints({
  endpoints: build => ({
    listReceivedInvitations: build.query<Page<ReceivedInvitation>, void>({
      query: () => ({ path: '/v1/me/invitations' }),
      providesTags: ['Invitation'],
    }),
    acceptInvitation: build.mutation<void, string>({
      query: invitationId => ({ method: 'POST', path: `/v1/me/invitations/${invitationId}/accept` }),
      invalidatesTags: ['Invitation', 'Me'],
    }),
    declineInvitation: build.mutation<void, string>({
      query: invitationId => ({ method: 'DELETE', path: `/v1/me/invitations/${invitationId}` }),
      invalidatesTags: ['Invitation'],
    }),
    deleteMe: build.mutation<void, void>({
      query: () => ({ method: 'DELETE', path: '/v1/me' }),
    }),
  }),
});

export const {
  useListReceivedInvitationsQuery,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useDeleteMeMutation,
} = accountApi;
