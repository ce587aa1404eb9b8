import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../auth/schema';

/** A token belongs to a session, so every way in which a session ends also ends its notifications. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  table => [uniqueIndex().on(table.sessionId)],
);

export type DeviceTokenRow = typeof deviceTokens.$inferSelect;
