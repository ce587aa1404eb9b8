import type { RenderError, RenderState } from '@patiowright/core';
import { foreignKey, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';
import { designVersions } from '../designs/schema';
import { media } from '../media/schema';
import { createTeamIdColumn } from '../teams/schema';
import { users } from '../users/schema';

const createMediaIdColumn = () => uuid().references(() => media.id);

export const renders = pgTable(
  'renders',
  {
    id: uuid().primaryKey(),
    teamId: createTeamIdColumn(),
    designId: uuid().notNull(),
    version: integer().notNull(),
    /** The user who started the latest attempt, whose consent it needs. */
    requesterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    state: text().$type<RenderState>().notNull(),
    error: text().$type<RenderError>(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    photoMediaId: createMediaIdColumn().notNull(),
    compositeMediaId: createMediaIdColumn().notNull(),
    resultMediaId: createMediaIdColumn(),
    createdAt: timestamptz().notNull(),
    stateChangedAt: timestamptz().notNull(),
  },
  table => [
    foreignKey({
      name: 'renders_design_version_fk',
      columns: [table.designId, table.version],
      foreignColumns: [designVersions.designId, designVersions.version],
    }).onDelete('cascade'),
    index().on(table.designId, table.createdAt),
    index().on(table.state, table.stateChangedAt),
    index().on(table.teamId),
    index().on(table.requesterId),
    index().on(table.photoMediaId),
    index().on(table.compositeMediaId),
    index().on(table.resultMediaId),
  ],
);

/** One row for each render that counts toward a team's monthly limit. It outlives the render and its design. */
export const renderUsages = pgTable(
  'render_usages',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: createTeamIdColumn(),
    renderId: uuid().references(() => renders.id, { onDelete: 'set null' }),
    createdAt: timestamptz().notNull(),
  },
  table => [index().on(table.teamId, table.createdAt), uniqueIndex().on(table.renderId)],
);

export type RenderRow = typeof renders.$inferSelect;
