import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';
import { createTeamIdColumn } from '../teams/schema';

export const clients = pgTable(
  'clients',
  {
    id: uuid().primaryKey(),
    teamId: createTeamIdColumn(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    siteAddress: text(),
    notes: text(),
    createdAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull(),
  },
  table => [index('clients_list_index').on(table.teamId, sql`lower(${table.name})`, table.id)],
);
