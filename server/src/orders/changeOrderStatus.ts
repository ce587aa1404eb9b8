import { ORDER_STATUS_LABELS } from '@patiowright/core';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { enqueueOrderPush } from '../push/orderPush';
import { orderEvents, orders, type OrderRow } from './schema';

type StatusChange = Pick<typeof orderEvents.$inferInsert, 'status' | 'note' | 'staffEmail'>;

/** Sets the status, records its event and notifies the team. The caller holds the order's lock and checks the rules. */
export async function changeOrderStatus(
  transaction: ServerContext,
  order: OrderRow,
  change: StatusChange,
): Promise<void> {
  const { database, clock } = transaction;
  const { status } = change;
  await database.update(orders).set({ status }).where(eq(orders.id, order.id));
  await database.insert(orderEvents).values({ ...change, orderId: order.id, createdAt: clock.getCurrentTime() });
  await enqueueOrderPush(transaction, order, { topic: status, headline: ORDER_STATUS_LABELS[status] });
}
