import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Lowercase, as `emailSchema` returns it. */
  email: text().notNull().unique(),
  displayName: text(),
  hasAiConsent: boolean().notNull().default(false),
  createdAt: timestamptz().notNull(),
});
