import type {
  CreateInvitationRequest,
  SentInvitation,
  TeamDetails,
  UpdateMemberRequest,
  UpdateTeamRequest,
} from '@patiowright/core';
import { api } from './api';

const teamApi = api.injectEndpoints({
  endpoints: build => ({
    getTeam: build.query<TeamDetails, void>({
      query: () => ({ path: '/v1/team' }),
      providesTags: ['Team'],
    }),
    updateTeam: build.mutation<TeamDetails, UpdateTeamRequest>({
      query: body => ({ method: 'PATCH', path: '/v1/team', body }),
      invalidatesTags: ['Team', 'Me'],
    }),
    updateMember: build.mutation<TeamDetails, UpdateMemberRequest & { userId: string }>({
      query: ({ userId, ...body }) => ({ method: 'PATCH', path: `/v1/team/members/${userId}`, body }),
      invalidatesTags: ['Team', 'Me'],
    }),
    removeMember: build.mutation<void, string>({
      query: userId => ({ method: 'DELETE', path: `/v1/team/members/${userId}` }),
      invalidatesTags: ['Team', 'Me'],
    }),
    sendInvitation: build.mutation<SentInvitation, CreateInvitationRequest>({
      query: body => ({ method: 'POST', path: '/v1/team/invitations', body }),
      invalidatesTags: ['Team'],
    }),
    resendInvitation: build.mutation<SentInvitation, string>({
      query: invitationId => ({ method: 'POST', path: `/v1/team/invitations/${invitationId}/resend` }),
      invalidatesTags: ['Team'],
    }),
    revokeInvitation: build.mutation<void, string>({
      query: invitationId => ({ method: 'DELETE', path: `/v1/team/invitations/${invitationId}` }),
      invalidatesTags: ['Team'],
    }),
  }),
});

export const {
  useGetTeamQuery,
  useUpdateTeamMutation,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useSendInvitationMutation,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
} = teamApi;
