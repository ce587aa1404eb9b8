import type { OrderStatus } from '@patiowright/core';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { designs } from '../designs/schema';
import { ApiError } from '../http/ApiError';
import { orders } from './schema';

/** A column for a query of `designs`: the status of the newest active order, or else of a cancelled one. */
export function selectDesignOrderStatus(database: Database): SQL<OrderStatus | null> {
  const statusQuery = database
    .select({ status: orders.status })
    .from(orders)
    .where(eq(orders.designId, designs.id))
    .orderBy(eq(orders.status, 'cancelled'), desc(orders.number))
    .limit(1);
  return sql`${statusQuery}`;
}

export async function requireNoOrders({ database }: ServerContext, designId: string): Promise<void> {
  if ((await database.$count(orders, eq(orders.designId, designId))) > 0) {
    throw new ApiError({ code: 'designHasOrder' }, `Design has an order: designId=${designId}`);
  }
}
