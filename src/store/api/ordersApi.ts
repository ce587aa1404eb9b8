import type { Checkout, Order, OrderFilter, OrderSummary, Page, SubmitOrderRequest } from '@patiowright/core';
import { api } from './api';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const ORDER_LIST_TAG = { type: 'Order', id: 'LIST' } as const;

const ordersApi = api.injectEndpoints({
  endpoints: build => ({
    listOrders: build.infiniteQuery<Page<OrderSummary>, OrderFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({ path: '/v1/orders', params: { ...queryArg, cursor: pageParam } }),
      providesTags: [ORDER_LIST_TAG],
    }),
    getOrder: build.query<Order, string>({
      query: orderId => ({ path: `/v1/orders/${orderId}` }),
      providesTags: (_order, _error, id) => [{ type: 'Order', id }],
    }),
    submitOrder: build.mutation<Order, SubmitOrderRequest>({
      query: body => ({ method: 'POST', path: '/v1/orders', body }),
      invalidatesTags: ['Order', 'Design'],
    }),
    getCheckout: build.query<Checkout, string>({
      query: orderId => ({ method: 'POST', path: `/v1/orders/${orderId}/checkout` }),
      // The session may have been paid or have expired by the next visit.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useListOrdersInfiniteQuery, useGetOrderQuery, useSubmitOrderMutation, useGetCheckoutQuery } = ordersApi;
