import { calculateOrderAmounts, type DepositState, type OrderAmounts } from '@patiowright/core';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { designVersions } from '../designs/schema';
import { NotFoundError } from '../http/ApiError';
import { getDepositState, getNetDepositCents, listPayments } from '../payments/paymentQueries';
import type { PaymentRow } from '../payments/schema';
import { orderEvents, orders, type OrderEventRow, type OrderRow } from './schema';

/** An order with its payments and what follows from them. The functions of this module span all teams. */
export type OrderRecord = OrderRow & {
  thumbnailMediaId: string | null;
  /** Newest first. */
  payments: PaymentRow[];
  depositState: DepositState;
  amounts: OrderAmounts;
};

export function getNetBalanceCents(order: OrderRow): number {
  return order.isBalanceRefunded ? 0 : order.balanceReceivedCents;
}

/** Newest first, in two queries whatever the row count. */
export async function listOrderRecords(
  context: ServerContext,
  condition: SQL | undefined,
  limit: number,
): Promise<OrderRecord[]> {
  const isOrderedVersion = and(
    eq(designVersions.designId, orders.designId),
    eq(designVersions.version, orders.version),
  );
  const rows = await context.database
    .select({ order: orders, thumbnailMediaId: designVersions.thumbnailMediaId })
    .from(orders)
    .leftJoin(designVersions, isOrderedVersion)
    .where(condition)
    .orderBy(desc(orders.number))
    .limit(limit);
  const orderIds = rows.map(row => row.order.id);
  const allPayments = await listPayments(context, orderIds);

  return rows.map(({ order, thumbnailMediaId }) => {
    const payments = allPayments.filter(payment => payment.orderId === order.id);
    const paidCents = getNetDepositCents(payments) + getNetBalanceCents(order);
    const amounts = calculateOrderAmounts(order.snapshot.price, order.status, paidCents);
    return { ...order, thumbnailMediaId, payments, depositState: getDepositState(payments), amounts };
  });
}

/** With `teamId`, another team's order is not found. */
export async function getOrderRecord(context: ServerContext, orderId: string, teamId?: string): Promise<OrderRecord> {
  const condition = and(eq(orders.id, orderId), teamId ? eq(orders.teamId, teamId) : undefined);
  const [order] = await listOrderRecords(context, condition, 1);
  if (!order) {
    throw new NotFoundError(`Order not found: orderId=${orderId}`);
  }
  return order;
}

/** Runs `operation` in a transaction that every other writer of the order and its payments waits for. */
export function runWithOrderLock<Result>(
  context: ServerContext,
  orderId: string,
  operation: (transaction: ServerContext, order: OrderRecord) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    await transaction.database.select({ id: orders.id }).from(orders).where(eq(orders.id, orderId)).for('update');
    return operation(transaction, await getOrderRecord(transaction, orderId));
  });
}

/** Oldest first. */
export function listOrderEvents({ database }: ServerContext, orderId: string): Promise<OrderEventRow[]> {
  return database.select().from(orderEvents).where(eq(orderEvents.orderId, orderId)).orderBy(orderEvents.id);
}
