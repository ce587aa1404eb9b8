import type { AccountType, QuoteDefaults, TeamRole } from '@patiowright/core';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';
import { users } from '../users/schema';

export const teams = pgTable('teams', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  accountType: text().$type<AccountType>(),
  quoteDefaults: jsonb().$type<QuoteDefaults>().notNull(),
  /** A counter, so that the number of a deleted quote is not issued again. */
  lastQuoteNumber: integer().notNull().default(1000),
  createdAt: timestamptz().notNull(),
});

/** The `teamId` column of a table whose rows are deleted with their team. */
export function createTeamIdColumn() {
  return uuid()
    .notNull()
    .references(() => teams.id, { onDelete: 'cascade' });
}

export const memberships = pgTable(
  'memberships',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    teamId: createTeamIdColumn(),
    role: text().$type<TeamRole>().notNull(),
    /** The most recently selected team is the user's default, so a removed member falls back to the previous one. */
    selectedAt: timestamptz().notNull(),
    createdAt: timestamptz().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.teamId] }), index().on(table.teamId)],
);
