import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { formatFileName } from '../../documents/documentNames';
import { buildQuoteDrawingsPdf } from '../../documents/documents';
import { listOrderEvents } from '../../orders/orderRecords';
import { OFFICE_PATHS } from '../paths';
import { sendOfficePage } from '../sendOfficePage';
import { OrderPage } from './detail/OrderPage';
import { OrderListPage } from './OrderListPage';
import { getRequestedOrder, ORDER_ROUTE } from './orderRequest';
import { orderSearchSchema, searchOrders } from './orderSearch';

export function registerOfficeOrderRoutes(router: Router, context: ServerContext): void {
  router.get(OFFICE_PATHS.orders, async (request, response) => {
    const query = orderSearchSchema.parse(request.query);
    const result = await searchOrders(context, query);
    await sendOfficePage(context, response, <OrderListPage query={query} {...result} />);
  });

  router.get(ORDER_ROUTE, async (request, response) => {
    const order = await getRequestedOrder(context, request);
    const events = await listOrderEvents(context, order.id);
    await sendOfficePage(context, response, <OrderPage order={order} events={events} />);
  });

  router.get(`${ORDER_ROUTE}/plans.pdf`, async (request, response) => {
    const order = await getRequestedOrder(context, request);
    const { content } = await buildQuoteDrawingsPdf(context, order);
    response.attachment(formatFileName(`Order ${order.number} plans`)).send(content);
  });
}
