import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';

export type WebhookProvider = 'stripe' | 'appStore' | 'googlePlay';

export const webhookEvents = pgTable(
  'webhook_events',
  {
    provider: text().$type<WebhookProvider>().notNull(),
    eventId: text().notNull(),
    receivedAt: timestamptz().notNull(),
  },
  table => [primaryKey({ columns: [table.provider, table.eventId] }), index().on(table.receivedAt)],
);
