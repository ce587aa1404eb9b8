import type { SubscriptionPlan } from '@patiowright/core';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';
import { teams } from '../teams/schema';

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the team is deleted: the store's subscription outlives it. */
    teamId: uuid().references(() => teams.id, { onDelete: 'set null' }),
    store: text().$type<'appStore' | 'googlePlay'>().notNull(),
    /** The App Store's original transaction id, or Google Play's purchase token. */
    purchaseId: text().notNull(),
    plan: text().$type<SubscriptionPlan>().notNull(),
    /** The end of access, including any grace period. */
    expiresAt: timestamptz().notNull(),
    isRenewing: boolean().notNull(),
  },
  table => [uniqueIndex().on(table.store, table.purchaseId), index().on(table.teamId)],
);
