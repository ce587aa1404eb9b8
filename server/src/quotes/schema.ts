import type { QuoteSnapshot } from '@patiowright/core';
import { foreignKey, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';
import { designVersions } from '../designs/schema';
import { media } from '../media/schema';
import { createTeamIdColumn } from '../teams/schema';

/** A quote's content never changes. */
export const quotes = pgTable(
  'quotes',
  {
    id: uuid().primaryKey(),
    teamId: createTeamIdColumn(),
    number: integer().notNull(),
    designId: uuid().notNull(),
    version: integer().notNull(),
    snapshot: jsonb().$type<QuoteSnapshot>().notNull(),
    /** The company's logo when the quote was created. */
    logoMediaId: uuid().references(() => media.id),
    timeZone: text().notNull(),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  table => [
    foreignKey({
      name: 'quotes_design_version_fk',
      columns: [table.designId, table.version],
      foreignColumns: [designVersions.designId, designVersions.version],
    }).onDelete('cascade'),
    uniqueIndex().on(table.teamId, table.number),
    index().on(table.designId, table.version),
    index().on(table.logoMediaId),
  ],
);

export type QuoteRow = typeof quotes.$inferSelect;
