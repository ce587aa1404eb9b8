import type { OrderStatus, OrderSummary } from '@patiowright/core';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { ORDER_LIST_POLL_INTERVAL_MS } from '../../constants/orders';
import { useListOrdersInfiniteQuery } from '../../store/api/ordersApi';
import { flattenPages } from '../../store/api/pagination';
import type { PagedQueryState } from '../../store/api/queryState';

export type OrderList = {
  orders: OrderSummary[] | undefined;
  query: PagedQueryState;
};

export function useOrderList(status: OrderStatus | undefined): OrderList {
  const pollingInterval = useIsFocused() ? ORDER_LIST_POLL_INTERVAL_MS : 0;
  const query = useListOrdersInfiniteQuery({ status }, { pollingInterval, skipPollingIfUnfocused: true });
  const { refetch } = query;

  // A tab stays mounted, so returning to it would otherwise show the list as it was left.
  useFocusEffect(
    useCallback(() => {
      void refetch();
    }, [refetch]),
  );

  return { orders: flattenPages(query.currentData), query };
}
