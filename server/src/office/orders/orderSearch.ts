import { ORDER_STATUSES, searchQuerySchema, type OrderStatus } from '@patiowright/core';
import { and, count, desc, eq, inArray, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { buildSearchCondition } from '../../db/search';
import { listOrderRecords, type OrderRecord } from '../../orders/orderRecords';
import { orders } from '../../orders/schema';
import { getPageRange, PAGE_SIZE, pageNumberSchema, type PageRange } from '../pageRange';

/** Matches `1042`, `#1042` and `Order 1042`. */
const ORDER_NUMBER_PATTERN = /^(?:order )?#?(\d{1,9})$/i;

export const orderSearchSchema = z.object({
  search: searchQuerySchema.shape.search,
  status: z.enum(ORDER_STATUSES).optional(),
  page: pageNumberSchema,
});

export type OrderSearch = z.infer<typeof orderSearchSchema>;

type StatusCount = { status: OrderStatus; orderCount: number };

/** `statusCounts` covers the orders that match the search, whatever the status filter. */
export type OrderSearchResult = { orders: OrderRecord[]; statusCounts: StatusCount[]; range: PageRange };

function matchSearch(search: string | undefined): SQL | undefined {
  const orderNumber = search?.match(ORDER_NUMBER_PATTERN)?.[1];
  const matchesNumber = orderNumber ? eq(orders.number, Number(orderNumber)) : undefined;
  return or(matchesNumber, buildSearchCondition([orders.searchText], search));
}

/** Without `status`, it counts the orders of every status. */
export function getOrderCount(statusCounts: StatusCount[], status: OrderStatus | undefined): number {
  return statusCounts
    .filter(statusCount => !status || statusCount.status === status)
    .reduce((total, { orderCount }) => total + orderCount, 0);
}

/** Newest first, across all teams. */
export async function searchOrders(context: ServerContext, query: OrderSearch): Promise<OrderSearchResult> {
  const { search, status, page } = query;
  const statusCounts = await context.database
    .select({ status: orders.status, orderCount: count() })
    .from(orders)
    .where(matchSearch(search))
    .groupBy(orders.status);
  const range = getPageRange(page, getOrderCount(statusCounts, status));
  const pageOrderIds = context.database
    .select({ id: orders.id })
    .from(orders)
    .where(and(matchSearch(search), status && eq(orders.status, status)))
    .orderBy(desc(orders.number))
    .limit(PAGE_SIZE)
    .offset(range.offset);
  return { orders: await listOrderRecords(context, inArray(orders.id, pageOrderIds), PAGE_SIZE), statusCounts, range };
}
