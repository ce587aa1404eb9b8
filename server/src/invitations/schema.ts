import type { TeamRole } from '@patiowright/core';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';
import { createTeamIdColumn } from '../teams/schema';
import { users } from '../users/schema';

/** Accepting, declining or revoking an invitation deletes its row. */
export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: createTeamIdColumn(),
    /** Lowercase, as `emailSchema` returns it. */
    email: text().notNull(),
    role: text().$type<TeamRole>().notNull(),
    inviterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  table => [uniqueIndex().on(table.teamId, table.email), index().on(table.email), index().on(table.inviterId)],
);

export type InvitationRow = typeof invitations.$inferSelect;
