import type { TeamDetails } from '@patiowright/core';
import type { ServerContext } from '../context';
import { listSentInvitations } from '../invitations/sentInvitations';
import { listMembers } from './members';
import { getTeamRow } from './teams';

export async function getTeamDetails(context: ServerContext, teamId: string): Promise<TeamDetails> {
  const [{ name }, members, invitations] = await Promise.all([
    getTeamRow(context, teamId),
    listMembers(context, teamId),
    listSentInvitations(context, teamId),
  ]);
  return { name, members, invitations };
}
