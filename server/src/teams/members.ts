import { isLastAdmin, type TeamMember, type TeamRole } from '@patiowright/core';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { releaseMemberLocks } from '../designs/editLock';
import { ApiError, NotFoundError } from '../http/ApiError';
import { invitations } from '../invitations/schema';
import { users } from '../users/schema';
import { getUserRowForUpdate } from '../users/users';
import { listUserTeams, matchMembership, type MembershipKey } from './memberships';
import { memberships } from './schema';
import { createPersonalTeam, getTeamRow, lockTeamRow } from './teams';

/** The earliest member comes first. */
export function listMembers({ database }: ServerContext, teamId: string): Promise<TeamMember[]> {
  return database
    .select({ userId: users.id, displayName: users.displayName, email: users.email, role: memberships.role })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.teamId, teamId))
    .orderBy(memberships.createdAt);
}

/** No other transaction changes the team's members until `transaction` ends. */
export async function listMembersForUpdate(transaction: ServerContext, teamId: string): Promise<TeamMember[]> {
  await lockTeamRow(transaction, teamId);
  return listMembers(transaction, teamId);
}

/** Checks that the member exists and that the team keeps an admin. A null `newRole` is a removal. */
async function requireValidRoleChange(
  transaction: ServerContext,
  { teamId, userId }: MembershipKey,
  newRole: TeamRole | null,
): Promise<void> {
  const members = await listMembersForUpdate(transaction, teamId);
  if (!members.some(member => member.userId === userId)) {
    throw new NotFoundError(`User not found: userId=${userId}`);
  }
  if (newRole !== 'admin' && isLastAdmin(members, userId)) {
    throw new ApiError({ code: 'lastAdmin' }, `A team must keep an admin: teamId=${teamId}, userId=${userId}`);
  }
}

/** A former admin could otherwise regain access through an invitation to another address of theirs. */
async function revokeSentInvitations({ database }: ServerContext, { teamId, userId }: MembershipKey): Promise<void> {
  await database.delete(invitations).where(and(eq(invitations.teamId, teamId), eq(invitations.inviterId, userId)));
}

export function updateMemberRole(context: ServerContext, key: MembershipKey, role: TeamRole): Promise<void> {
  return runInTransaction(context, async transaction => {
    await requireValidRoleChange(transaction, key, role);
    await transaction.database.update(memberships).set({ role }).where(matchMembership(key));
    if (role !== 'admin') {
      await revokeSentInvitations(transaction, key);
    }
  });
}

/** A user who is left without a team gets a new personal team of the same account type. */
export function removeMember(context: ServerContext, key: MembershipKey): Promise<void> {
  return runInTransaction(context, async transaction => {
    const user = await getUserRowForUpdate(transaction, key.userId);
    await requireValidRoleChange(transaction, key, null);
    await transaction.database.delete(memberships).where(matchMembership(key));
    await releaseMemberLocks(transaction, key);
    await revokeSentInvitations(transaction, key);

    const remainingTeams = await listUserTeams(transaction, user.id);
    if (remainingTeams.length === 0) {
      const { accountType } = await getTeamRow(transaction, key.teamId);
      await createPersonalTeam(transaction, user, accountType);
    }
  });
}
