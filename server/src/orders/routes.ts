import { orderListQuerySchema, submitOrderRequestSchema } from '@patiowright/core';
import type { Router } from 'express';
import { getCaller } from '../auth/caller';
import type { ServerContext } from '../context';
import { startCheckout } from '../payments/startCheckout';
import { getOrder, listOrders } from './orderQueries';
import { orderParamsSchema } from './params';
import { submitOrder } from './submitOrder';

export function registerOrderRoutes(router: Router, context: ServerContext): void {
  router.get('/orders', async (request, response) => {
    const query = orderListQuerySchema.parse(request.query);
    response.json(await listOrders(context, getCaller(request), query));
  });

  router.post('/orders', async (request, response) => {
    const body = submitOrderRequestSchema.parse(request.body);
    response.status(201).json(await submitOrder(context, getCaller(request), body));
  });

  router.get('/orders/:orderId', async (request, response) => {
    const { orderId } = orderParamsSchema.parse(request.params);
    response.json(await getOrder(context, getCaller(request), orderId));
  });

  router.post('/orders/:orderId/checkout', async (request, response) => {
    const { orderId } = orderParamsSchema.parse(request.params);
    response.json(await startCheckout(context, getCaller(request), orderId));
  });
}
