import type { BillingStore, PaidPlan } from '@patiowright/core';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';
import type { SubscriptionStatus } from '../integrations/stores/types';
import { createTeamIdColumn, teams } from '../teams/schema';

/** `id` stands for the team in a store's records. */
export const billingAccounts = pgTable(
  'billing_accounts',
  { id: uuid().primaryKey().defaultRandom(), teamId: createTeamIdColumn() },
  table => [uniqueIndex().on(table.teamId)],
);

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null until a team claims the purchase, and once the team is deleted: the store's subscription outlives it. */
    teamId: uuid().references(() => teams.id, { onDelete: 'set null' }),
    store: text().$type<BillingStore>().notNull(),
    /** The App Store's original transaction id, or Google Play's purchase token. */
    purchaseId: text().notNull(),
    /** The purchase that this one ended. Google Play issues a new token for a plan change. */
    replacedPurchaseId: text(),
    isSandbox: boolean().notNull().default(false),
    status: text().$type<SubscriptionStatus>().notNull().default('active'),
    plan: text().$type<PaidPlan>().notNull(),
    /** The plan that replaces `plan` at the renewal. */
    scheduledPlan: text().$type<PaidPlan>(),
    /** The end of the paid period, including any grace period. */
    expiresAt: timestamptz().notNull(),
    isRenewing: boolean().notNull(),
  },
  table => [
    uniqueIndex().on(table.store, table.purchaseId),
    index().on(table.teamId),
    index().on(table.replacedPurchaseId),
    index().on(table.expiresAt),
  ],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;
