import type { DesignSpec, QuoteSettings } from '@patiowright/core';
import { index, integer, json, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { clients } from '../clients/schema';
import { timestamptz } from '../db/columns';
import { createSearchColumn } from '../db/search';
import { media } from '../media/schema';
import { createTeamIdColumn } from '../teams/schema';
import { users } from '../users/schema';

// Lists return many specs and settings, which no query looks into. PostgreSQL outputs json much faster than jsonb.
export const designs = pgTable(
  'designs',
  {
    id: uuid().primaryKey(),
    teamId: createTeamIdColumn(),
    clientId: uuid().references(() => clients.id, { onDelete: 'set null' }),
    name: text().notNull(),
    searchName: createSearchColumn('name'),
    currentVersion: integer().notNull(),
    quoteSettings: json().$type<QuoteSettings>().notNull(),
    lockHolderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    lockExpiresAt: timestamptz(),
    createdAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull(),
  },
  table => [
    index().on(table.teamId, table.updatedAt, table.id),
    index().on(table.clientId),
    index().on(table.lockHolderId),
  ],
);

/** Immutable, except for the thumbnail, which the app uploads after the save. */
export const designVersions = pgTable(
  'design_versions',
  {
    designId: uuid()
      .notNull()
      .references(() => designs.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    /** Null for version 1, whose request is identified by the design's id. */
    idempotencyKey: text(),
    spec: json().$type<DesignSpec>().notNull(),
    note: text(),
    thumbnailMediaId: uuid().references(() => media.id),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({ columns: [table.designId, table.version] }),
    uniqueIndex().on(table.designId, table.idempotencyKey),
    index().on(table.thumbnailMediaId),
    index().on(table.authorId),
  ],
);

export type DesignRow = typeof designs.$inferSelect;
