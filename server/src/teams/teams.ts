import { DEFAULT_QUOTE_SETTINGS, quoteDefaultsSchema, type AccountType } from '@patiowright/core';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { addMembership } from './memberships';
import { memberships, teams } from './schema';

type TeamRow = typeof teams.$inferSelect;
export type TeamOwner = { id: string; displayName: string | null };

export function getPersonalTeamName(displayName: string | null): string {
  return displayName ? `${displayName}’s team` : 'My team';
}

export async function getTeamRow({ database }: ServerContext, teamId: string): Promise<TeamRow> {
  const [team] = await database.select().from(teams).where(eq(teams.id, teamId));
  if (!team) {
    throw new ApiError({ code: 'teamNotFound' }, `Team not found: teamId=${teamId}`);
  }
  return team;
}

/** Serializes the transactions that check a team-wide rule and then write. Lock order: user, team, the team's rows. */
export async function lockTeamRow(transaction: ServerContext, teamId: string): Promise<void> {
  await transaction.database.select({ id: teams.id }).from(teams).where(eq(teams.id, teamId)).for('no key update');
}

export async function updateTeam(context: ServerContext, teamId: string, changes: Partial<TeamRow>): Promise<void> {
  await context.database.update(teams).set(changes).where(eq(teams.id, teamId));
}

export async function createPersonalTeam(
  transaction: ServerContext,
  owner: TeamOwner,
  accountType: AccountType | null = null,
): Promise<void> {
  const [team] = await transaction.database
    .insert(teams)
    .values({
      name: getPersonalTeamName(owner.displayName),
      accountType,
      quoteDefaults: quoteDefaultsSchema.parse(DEFAULT_QUOTE_SETTINGS),
      createdAt: transaction.clock.getCurrentTime(),
    })
    .returning();
  await addMembership(transaction, { userId: owner.id, teamId: team.id, role: 'admin' });
}

/** Keeps a team that is named after `owner` in step with the owner's name. A company's name is left alone. */
export async function renamePersonalTeam(
  { database }: ServerContext,
  owner: TeamOwner,
  newDisplayName: string,
): Promise<void> {
  const administeredTeamIds = database
    .select({ teamId: memberships.teamId })
    .from(memberships)
    .where(and(eq(memberships.userId, owner.id), eq(memberships.role, 'admin')));
  await database
    .update(teams)
    .set({ name: getPersonalTeamName(newDisplayName) })
    .where(and(inArray(teams.id, administeredTeamIds), eq(teams.name, getPersonalTeamName(owner.displayName))));
}
