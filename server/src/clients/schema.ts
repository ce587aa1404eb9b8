import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';
import { createSearchColumn } from '../db/search';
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
    searchName: createSearchColumn('name'),
    searchContact: createSearchColumn('phone', 'email', 'site_address'),
    createdAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull(),
  },
  table => [index().on(table.teamId, table.searchName, table.id)],
);
