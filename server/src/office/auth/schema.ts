import { pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../db/columns';

/** Staff have no user row: `STAFF_EMAILS` is the only list of them. */
export const staffSessions = pgTable('staff_sessions', {
  tokenHash: text().primaryKey(),
  email: text().notNull(),
  expiresAt: timestamptz().notNull(),
});
