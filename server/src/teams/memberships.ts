import type { AccountType, TeamRole, TeamSummary } from '@patiowright/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { definePreparedQuery } from '../db/preparedQuery';
import { ApiError } from '../http/ApiError';
import { memberships, teams } from './schema';

export type MembershipKey = { userId: string; teamId: string };

type NewMembership = MembershipKey & { role: TeamRole };

export type Membership = NewMembership & { accountType: AccountType | null };

export function matchMembership({ userId, teamId }: MembershipKey): SQL | undefined {
  return and(eq(memberships.userId, userId), eq(memberships.teamId, teamId));
}

const prepareMembershipQuery = definePreparedQuery(database => {
  const isRequestedTeam = eq(teams.id, sql`coalesce(${sql.placeholder('teamId')}, ${teams.id})`);
  return database
    .select({ userId: memberships.userId, teamId: teams.id, role: memberships.role, accountType: teams.accountType })
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .where(and(eq(memberships.userId, sql.placeholder('userId')), isRequestedTeam))
    .orderBy(desc(memberships.selectedAt))
    .prepare('getMembership');
});

/** Returns the user's membership of `teamId`, or of the user's default team when `teamId` is undefined. */
export async function getMembership(
  { database }: ServerContext,
  userId: string,
  teamId: string | undefined,
): Promise<Membership> {
  const [membership] = await prepareMembershipQuery(database).execute({ userId, teamId });
  if (!membership) {
    throw new ApiError({ code: 'teamNotFound' }, `Membership not found: userId=${userId}, teamId=${teamId}`);
  }
  return membership;
}

/** Adds the user to the team, which becomes the user's default. An existing membership is unchanged. */
export async function addMembership({ database, clock }: ServerContext, membership: NewMembership): Promise<void> {
  const now = clock.getCurrentTime();
  await database
    .insert(memberships)
    .values({ ...membership, selectedAt: now, createdAt: now })
    .onConflictDoNothing();
}

export async function selectDefaultTeam(context: ServerContext, userId: string, teamId: string): Promise<void> {
  const membership = await getMembership(context, userId, teamId);
  await context.database
    .update(memberships)
    .set({ selectedAt: context.clock.getCurrentTime() })
    .where(matchMembership(membership));
}

/** The default team comes first. */
export function listUserTeams({ database }: ServerContext, userId: string): Promise<TeamSummary[]> {
  return database
    .select({ id: teams.id, name: teams.name, role: memberships.role })
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .where(eq(memberships.userId, userId))
    .orderBy(desc(memberships.selectedAt));
}
