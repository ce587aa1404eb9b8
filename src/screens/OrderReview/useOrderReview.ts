import type { OrderSummary, Quote } from '@patiowright/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useListOrdersInfiniteQuery } from '../../store/api/ordersApi';
import { flattenPages } from '../../store/api/pagination';
import type { QueryState } from '../../store/api/queryState';
import { useGetQuoteQuery } from '../../store/api/quotesApi';

export type OrderReview = {
  quote: Quote;
  /** The active order of the quote, or else the newest active order of its design. */
  activeOrder: OrderSummary | undefined;
};

/** The review waits for the design's orders, so that it never omits the warning about a second kitchen. */
export function useOrderReview(quoteId: string): { review?: OrderReview; query: QueryState } {
  const quoteQuery = useGetQuoteQuery(quoteId);
  const quote = quoteQuery.data;
  const ordersQuery = useListOrdersInfiniteQuery(quote ? { designId: quote.designId } : skipToken);
  const activeOrders = flattenPages(ordersQuery.currentData)?.filter(order => order.status !== 'cancelled');

  if (!quote) {
    return { query: quoteQuery };
  }
  if (!activeOrders) {
    return { query: ordersQuery };
  }
  const activeOrder = activeOrders.find(order => order.quoteId === quote.id) ?? activeOrders.at(0);
  return { review: { quote, activeOrder }, query: ordersQuery };
}
