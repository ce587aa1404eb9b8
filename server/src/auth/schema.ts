import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';
import { users } from '../users/schema';

/** A code is valid only for the purpose that it was sent for. */
export type SignInPurpose = 'app' | 'backOffice' | 'accountDeletion';

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().notNull(),
    purpose: text().$type<SignInPurpose>().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  table => [primaryKey({ columns: [table.email, table.purpose] })],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The generation of the newest token pair. */
    generation: integer().notNull().default(1),
    refreshedAt: timestamptz().notNull(),
  },
  table => [index().on(table.userId)],
);

/** Each refresh issues the next generation. Earlier generations are kept, so that their reuse can be detected. */
export const sessionTokens = pgTable(
  'session_tokens',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    generation: integer().notNull(),
    accessTokenHash: text().notNull(),
    refreshTokenHash: text().notNull(),
    issuedAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({ columns: [table.sessionId, table.generation] }),
    uniqueIndex().on(table.accessTokenHash),
    uniqueIndex().on(table.refreshTokenHash),
  ],
);
