import type { Page, ReceivedInvitation } from '@patiowright/core';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { addMembership } from '../teams/memberships';
import { teams } from '../teams/schema';
import { lockTeamRow } from '../teams/teams';
import { users } from '../users/schema';
import { getUserRowForUpdate } from '../users/users';
import { deleteInvitation, getPendingInvitation, matchPendingInvitations } from './invitations';
import { invitations } from './schema';

function matchRecipient({ database }: ServerContext, userId: string): SQL {
  return inArray(invitations.email, database.select({ email: users.email }).from(users).where(eq(users.id, userId)));
}

export async function listReceivedInvitations(
  context: ServerContext,
  { userId }: Caller,
): Promise<Page<ReceivedInvitation>> {
  const items = await context.database
    .select({
      id: invitations.id,
      teamId: teams.id,
      teamName: teams.name,
      inviterName: users.displayName,
      role: invitations.role,
    })
    .from(invitations)
    .innerJoin(teams, eq(teams.id, invitations.teamId))
    .leftJoin(users, eq(users.id, invitations.inviterId))
    .where(and(matchRecipient(context, userId), matchPendingInvitations(context)))
    .orderBy(invitations.createdAt);
  return { items, nextCursor: null };
}

/** The inviting team becomes the caller's default. */
export function acceptInvitation(context: ServerContext, { userId }: Caller, invitationId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    await getUserRowForUpdate(transaction, userId);
    const invitation = await getPendingInvitation(transaction, matchRecipient(transaction, userId), invitationId);
    await lockTeamRow(transaction, invitation.teamId);
    // An admin can change the role until the team is locked.
    const { teamId, role } = await deleteInvitation(transaction, invitation);
    await addMembership(transaction, { userId, teamId, role });
  });
}

export async function declineInvitation(context: ServerContext, caller: Caller, invitationId: string): Promise<void> {
  const invitation = await getPendingInvitation(context, matchRecipient(context, caller.userId), invitationId);
  await deleteInvitation(context, invitation);
}

export async function deleteReceivedInvitations(context: ServerContext, userId: string): Promise<void> {
  await context.database.delete(invitations).where(matchRecipient(context, userId));
}
