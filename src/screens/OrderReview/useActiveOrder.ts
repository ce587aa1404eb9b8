import type { OrderSummary, Quote } from '@patiowright/core';
import { useListOrdersInfiniteQuery } from '../../store/api/ordersApi';
import { flattenPages } from '../../store/api/pagination';

/** The active order of the quote, or else the newest active order of its design. */
export function useActiveOrder({ id, designId }: Quote): OrderSummary | undefined {
  const orders = flattenPages(useListOrdersInfiniteQuery({ designId }).currentData) ?? [];
  const activeOrders = orders.filter(order => order.status !== 'cancelled');
  return activeOrders.find(order => order.quoteId === id) ?? activeOrders.at(0);
}
