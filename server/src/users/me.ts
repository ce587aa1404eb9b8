import type { Me, Team, UpdateMeRequest, User } from '@patiowright/core';
import { eq } from 'drizzle-orm';
import { requireAdmin, type Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { countDesigns } from '../designs/designQueries';
import { removeHomeownerMarkup } from '../quoteSettings/markup';
import { getTeamPlan } from '../subscriptions/subscriptions';
import { listMembers } from '../teams/members';
import { listUserTeams, selectDefaultTeam } from '../teams/memberships';
import { getTeamRow, renamePersonalTeam, updateTeam } from '../teams/teams';
import { users } from './schema';
import { getUserRow, getUserRowForUpdate } from './users';

async function getUser(context: ServerContext, { userId, role }: Caller): Promise<User> {
  const { id, email, displayName, hasAiConsent, createdAt } = await getUserRow(context, userId);
  const teams = await listUserTeams(context, userId);
  const [defaultTeam] = teams;
  return {
    id,
    email,
    displayName,
    teamId: defaultTeam.id,
    role,
    teams,
    hasAiConsent,
    createdAt: createdAt.toISOString(),
  };
}

async function getTeam(context: ServerContext, teamId: string): Promise<Team> {
  const { id, name, accountType, quoteDefaults } = await getTeamRow(context, teamId);
  const { plan, expiresAt, isRenewing } = await getTeamPlan(context, teamId);
  const members = await listMembers(context, teamId);
  return {
    id,
    name,
    accountType,
    plan,
    planRenewsAt: expiresAt?.toISOString() ?? null,
    isPlanRenewing: isRenewing,
    memberIds: members.map(member => member.userId),
    designCount: await countDesigns(context, teamId),
    quoteDefaults: removeHomeownerMarkup(quoteDefaults, accountType),
  };
}

export async function getMe(context: ServerContext, caller: Caller): Promise<Me> {
  const [user, team] = await Promise.all([getUser(context, caller), getTeam(context, caller.teamId)]);
  return { user, team, aiProviderName: context.config.AI_PROVIDER_NAME };
}

export function updateMe(context: ServerContext, caller: Caller, changes: UpdateMeRequest): Promise<void> {
  const { displayName, hasAiConsent, accountType, teamId } = changes;
  return runInTransaction(context, async transaction => {
    const user = await getUserRowForUpdate(transaction, caller.userId);
    if (accountType && accountType !== caller.accountType) {
      requireAdmin(caller);
      await updateTeam(transaction, caller.teamId, { accountType });
    }
    if (teamId) {
      await selectDefaultTeam(transaction, caller.userId, teamId);
    }
    if (displayName) {
      await renamePersonalTeam(transaction, user, displayName);
    }
    if (displayName || hasAiConsent !== undefined) {
      await transaction.database.update(users).set({ displayName, hasAiConsent }).where(eq(users.id, caller.userId));
    }
  });
}
