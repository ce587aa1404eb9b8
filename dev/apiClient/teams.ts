import type { SentInvitation, TeamDetails, TeamRole } from '@patiowright/core';
import type { ApiClient } from './request';

export function getTeam(member: ApiClient): Promise<TeamDetails> {
  return member.requestJson('GET', '/v1/team');
}

export function sendInvitation(admin: ApiClient, email: string, role: TeamRole = 'member'): Promise<SentInvitation> {
  return admin.requestJson('POST', '/v1/team/invitations', { email, role });
}

export async function acceptInvitation(recipient: ApiClient, invitationId: string): Promise<void> {
  await recipient.requestJson('POST', `/v1/me/invitations/${invitationId}/accept`);
}

export async function removeMember(caller: ApiClient, userId: string): Promise<void> {
  await caller.requestJson('DELETE', `/v1/team/members/${userId}`);
}
