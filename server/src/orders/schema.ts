import type { OrderStatus, QuoteSnapshot, ShippingAddress } from '@patiowright/core';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';
import { createSearchColumn } from '../db/search';
import { teams } from '../teams/schema';

export type Buyer = { name: string | null; email: string; teamName: string };

/** An order stays with the manufacturer when its team is deleted, so it copies what it needs from the team's rows. */
export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    number: integer().generatedAlwaysAsIdentity({ startWith: 1001 }).unique(),
    teamId: uuid().references(() => teams.id, { onDelete: 'set null' }),
    quoteId: uuid().notNull(),
    designId: uuid().notNull(),
    version: integer().notNull(),
    clientId: uuid(),
    snapshot: jsonb().$type<QuoteSnapshot>().notNull(),
    buyer: jsonb().$type<Buyer>().notNull(),
    shippingAddress: jsonb().$type<ShippingAddress>().notNull(),
    searchText: createSearchColumn(
      "snapshot ->> 'designName'",
      "buyer ->> 'name'",
      "buyer ->> 'email'",
      "buyer ->> 'teamName'",
      "shipping_address ->> 'name'",
      "shipping_address ->> 'address'",
    ),
    note: text(),
    status: text().$type<OrderStatus>().notNull(),
    estimatedShipDate: date(),
    balanceReceivedCents: integer().notNull().default(0),
    balanceReceivedAt: timestamptz(),
    isBalanceRefunded: boolean().notNull().default(false),
    /** When staff last recorded a refund that they made outside the payment provider. */
    manualRefundAt: timestamptz(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    uniqueIndex('orders_active_quote_index')
      .on(table.quoteId)
      .where(sql`${table.status} <> 'cancelled'`),
    index().on(table.teamId, table.number),
    index().on(table.designId),
  ],
);

export const orderEvents = pgTable(
  'order_events',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    status: text().$type<OrderStatus>().notNull(),
    note: text(),
    /** Null for a change that the buyer or the payment provider caused. */
    staffEmail: text(),
    createdAt: timestamptz().notNull(),
  },
  table => [uniqueIndex().on(table.orderId, table.status)],
);

export type OrderRow = typeof orders.$inferSelect;
export type OrderEventRow = typeof orderEvents.$inferSelect;
