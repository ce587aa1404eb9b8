import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../db/columns';

/** Immutable files. A row lives as long as a column in `MEDIA_REFERENCES` refers to it. */
export const media = pgTable('media', {
  id: uuid().primaryKey().defaultRandom(),
  contentType: text().notNull(),
  content: bytea().notNull(),
  createdAt: timestamptz().notNull(),
});
