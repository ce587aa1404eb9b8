import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';
import type { PaymentState } from '../integrations/payments/types';
import { orders } from '../orders/schema';

/** One row for each attempt to pay an order's deposit, which is one checkout session. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    sessionId: text().notNull(),
    checkoutUrl: text().notNull(),
    paymentIntentId: text(),
    state: text().$type<PaymentState>().notNull(),
    amountCents: integer().notNull(),
    refundedCents: integer().notNull().default(0),
    /** Whether this payment set the order to `depositPaid`. Any other that is paid gets refunded. */
    isAccepted: boolean().notNull().default(false),
    isDisputed: boolean().notNull().default(false),
    /** Whether an owed refund has ever failed, whatever `state` has become since. */
    hasRefundFailed: boolean().notNull().default(false),
    /** What staff returned outside the provider. */
    manualRefundCents: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),
  },
  table => [index().on(table.orderId), uniqueIndex().on(table.sessionId), uniqueIndex().on(table.paymentIntentId)],
);

export type PaymentRow = typeof payments.$inferSelect;
