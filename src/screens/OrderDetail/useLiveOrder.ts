import { canPayDeposit, type Order } from '@patiowright/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  ORDER_POLL_INTERVAL_MS,
  PAYMENT_CONFIRMATION_TIMEOUT_MS,
  PAYMENT_POLL_INTERVAL_MS,
} from '../../constants/orders';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../store/api/api';
import { ORDER_LIST_TAG, useGetOrderQuery } from '../../store/api/ordersApi';
import type { QueryState } from '../../store/api/queryState';
import { useAppDispatch } from '../../store/hooks';

type LiveOrder = {
  order: Order | undefined;
  query: QueryState;
};

/** Polls the order while its screen shows. Between checkout and the server's confirmation, the deposit is processing. */
export function useLiveOrder({ navigation, route }: ScreenProps<'OrderDetail'>): LiveOrder {
  const { orderId, isCheckoutCompleted } = route.params;
  const dispatch = useAppDispatch();
  const intervalMs = isCheckoutCompleted ? PAYMENT_POLL_INTERVAL_MS : ORDER_POLL_INTERVAL_MS;
  const pollingInterval = useIsFocused() ? intervalMs : 0;
  const query = useGetOrderQuery(orderId, { pollingInterval, skipPollingIfUnfocused: true });
  const order = query.currentData;
  const isDepositDue = order !== undefined && canPayDeposit(order);

  useEffect(() => {
    if (!isCheckoutCompleted) {
      return undefined;
    }
    const delayMs = isDepositDue ? PAYMENT_CONFIRMATION_TIMEOUT_MS : 0;
    const timeoutId = setTimeout(() => navigation.setParams({ isCheckoutCompleted: false }), delayMs);
    return () => clearTimeout(timeoutId);
  }, [isCheckoutCompleted, isDepositDue, navigation]);

  // The lists under this screen show these fields too.
  useEffect(() => {
    if (order?.status) {
      dispatch(api.util.invalidateTags([ORDER_LIST_TAG, 'Design']));
    }
  }, [order?.status, order?.depositState, order?.estimatedShipDate, dispatch]);

  return { order: isCheckoutCompleted && isDepositDue ? { ...order, depositState: 'processing' } : order, query };
}
