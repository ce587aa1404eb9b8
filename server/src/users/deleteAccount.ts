import { isLastAdmin } from '@patiowright/core';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { releaseMemberLocks } from '../designs/editLock';
import { deleteReceivedInvitations } from '../invitations/receivedInvitations';
import { listMembersForUpdate, updateMemberRole } from '../teams/members';
import { listUserTeams } from '../teams/memberships';
import { teams } from '../teams/schema';
import { getPersonalTeamName, getTeamRow, updateTeam, type TeamOwner } from '../teams/teams';
import { users } from './schema';
import { getUserRowForUpdate } from './users';

/** Deletes a team that has no other member. A team that would have no admin passes to its earliest other member. */
async function deleteOrTransferTeam(transaction: ServerContext, teamId: string, user: TeamOwner): Promise<void> {
  const { id: userId } = user;
  const members = await listMembersForUpdate(transaction, teamId);
  const successor = members.find(member => member.userId !== userId);
  if (!successor) {
    await transaction.database.delete(teams).where(eq(teams.id, teamId));
    return;
  }
  if (isLastAdmin(members, userId)) {
    await updateMemberRole(transaction, { teamId, userId: successor.userId }, 'admin');
  }
  const team = await getTeamRow(transaction, teamId);
  // The team must not keep the name of a deleted user.
  if (team.name === getPersonalTeamName(user.displayName)) {
    await updateTeam(transaction, teamId, { name: getPersonalTeamName(successor.displayName) });
  }
  await releaseMemberLocks(transaction, { teamId, userId });
}

/** The user's sessions and memberships cascade. Orders and store subscriptions remain, without their team. */
export function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const user = await getUserRowForUpdate(transaction, userId);
    const userTeams = await listUserTeams(transaction, userId);
    // Sorted, so that the deletions of two users who share teams cannot deadlock.
    for (const teamId of userTeams.map(team => team.id).sort()) {
      await deleteOrTransferTeam(transaction, teamId, user);
    }
    await deleteReceivedInvitations(transaction, userId);
    await transaction.database.delete(users).where(eq(users.id, userId));
  });
}
