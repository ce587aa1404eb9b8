import { isDeliveryIncluded, type Order, type OrderListQuery, type OrderSummary, type Page } from '@patiowright/core';
import { and, eq, lt } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { runInSnapshot } from '../db/snapshot';
import { buildPage, decodeCursor, numberCursorSchema } from '../http/pagination';
import { createImageUrl } from '../media/mediaUrls';
import { getManufacturer } from './manufacturer';
import { getOrderRecord, listOrderEvents, listOrderRecords, type OrderRecord } from './orderRecords';
import { orders } from './schema';

function serializeOrderSummary(context: ServerContext, caller: Caller, order: OrderRecord): OrderSummary {
  const { snapshot, thumbnailMediaId } = order;
  return {
    id: order.id,
    number: order.number,
    status: order.status,
    depositState: order.depositState,
    quoteId: order.quoteId,
    designId: order.designId,
    designName: snapshot.designName,
    version: order.version,
    spec: snapshot.spec,
    thumbnailUrl: thumbnailMediaId && createImageUrl(context, caller.origin, thumbnailMediaId),
    clientName: snapshot.client?.name ?? null,
    totalCents: snapshot.price.totals.totalCents,
    estimatedShipDate: order.estimatedShipDate,
    createdAt: order.createdAt.toISOString(),
  };
}

function serializeBalanceRefund(order: OrderRecord): Order['balanceRefund'] {
  return order.status === 'cancelled' && order.balanceReceivedCents > 0
    ? { amountCents: order.balanceReceivedCents, isRefunded: order.isBalanceRefunded }
    : undefined;
}

/** Newest first. */
export async function listOrders(
  context: ServerContext,
  caller: Caller,
  query: OrderListQuery,
): Promise<Page<OrderSummary>> {
  const cursor = decodeCursor(numberCursorSchema, query.cursor);
  const condition = and(
    eq(orders.teamId, caller.teamId),
    query.status ? eq(orders.status, query.status) : undefined,
    query.clientId ? eq(orders.clientId, query.clientId) : undefined,
    query.designId ? eq(orders.designId, query.designId) : undefined,
    cursor ? lt(orders.number, cursor) : undefined,
  );
  return buildPage(await listOrderRecords(context, condition, query.limit + 1), {
    limit: query.limit,
    getSortKey: order => order.number,
    serializeRow: order => serializeOrderSummary(context, caller, order),
  });
}

export async function getOrder(context: ServerContext, caller: Caller, orderId: string): Promise<Order> {
  // The app polls while an order changes, and the status must agree with the events and payments.
  const { order, events } = await runInSnapshot(context, async transaction => ({
    order: await getOrderRecord(transaction, orderId, caller.teamId),
    events: await listOrderEvents(transaction, orderId),
  }));
  return {
    ...serializeOrderSummary(context, caller, order),
    shippingAddress: order.shippingAddress,
    note: order.note,
    events: events.map(({ status, createdAt, note }) => ({ status, at: createdAt.toISOString(), note })),
    amounts: order.amounts,
    balanceRefund: serializeBalanceRefund(order),
    isDeliveryIncluded: isDeliveryIncluded(order.snapshot),
    manufacturer: getManufacturer(context.config),
  };
}
