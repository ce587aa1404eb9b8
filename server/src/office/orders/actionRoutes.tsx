import { canCancelOrder, canRecordBalance, getNextStaffStatus } from '@patiowright/core';
import type { NextFunction, Request, Response, Router } from 'express';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getDueManualRefund } from '../../orders/manualRefund';
import { listOrderEvents } from '../../orders/orderRecords';
import { orderParamsSchema } from '../../orders/params';
import {
  advanceOrder,
  cancelOrder,
  recordBalanceReceived,
  recordManualRefund,
  setShipDate,
} from '../../orders/staffOperations';
import { getStaffEmail } from '../auth/staffMiddleware';
import { buildRejectedForm, getFieldErrors } from '../forms';
import { redirectWithNotice, type NoticeId } from '../notices';
import { buildOrderPath } from '../paths';
import { sendOfficePage } from '../sendOfficePage';
import { AdvanceOrderPage } from './confirmation/AdvanceOrderPage';
import { CancelOrderPage } from './confirmation/CancelOrderPage';
import { RecordBalancePage } from './confirmation/RecordBalancePage';
import { RecordRefundPage } from './confirmation/RecordRefundPage';
import { OrderPage } from './detail/OrderPage';
import {
  balanceFormSchema,
  createShipDateFormSchema,
  noteFormSchema,
  refundFormSchema,
  targetStatusSchema,
} from './orderForms';
import { getRequestedOrder, ORDER_ROUTE } from './orderRequest';

function redirectToOrder(request: Request, response: Response, noticeId: NoticeId): void {
  const { orderId } = orderParamsSchema.parse(request.params);
  redirectWithNotice(response, buildOrderPath(orderId), noticeId);
}

/** A double submit or a stale page ends on the order as it is now. */
function handleOrderConflict(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (error instanceof ApiError && error.details.code === 'orderStatusConflict') {
    redirectToOrder(request, response, 'orderChanged');
  } else {
    next(error);
  }
}

function registerAdvanceRoutes(router: Router, context: ServerContext): void {
  router.get(`${ORDER_ROUTE}/advance`, async (request, response) => {
    const order = await getRequestedOrder(context, request);
    const { status } = targetStatusSchema.parse(request.query);
    if (status !== getNextStaffStatus(order.status)) {
      return redirectToOrder(request, response, 'orderChanged');
    }
    await sendOfficePage(context, response, <AdvanceOrderPage order={order} status={status} />);
  });

  router.post(`${ORDER_ROUTE}/advance`, async (request, response) => {
    const order = await getRequestedOrder(context, request);
    const { status } = targetStatusSchema.parse(request.body);
    const { data, error } = noteFormSchema.safeParse(request.body);
    if (error) {
      const form = buildRejectedForm(request.body, getFieldErrors(error));
      return sendOfficePage(
        context,
        response.status(422),
        <AdvanceOrderPage order={order} status={status} form={form} />,
      );
    }
    await advanceOrder(context, order.id, { status, note: data.note, staffEmail: getStaffEmail(request) });
    redirectToOrder(request, response, 'orderAdvanced');
  });
}

function registerCancelRoutes(router: Router, context: ServerContext): void {
  router.get(`${ORDER_ROUTE}/cancel`, async (request, response) => {
    const order = await getRequestedOrder(context, request);
    if (!canCancelOrder(order.status)) {
      return redirectToOrder(request, response, 'orderChanged');
    }
    await sendOfficePage(context, response, <CancelOrderPage order={order} />);
  });

  router.post(`${ORDER_ROUTE}/cancel`, async (request, response) => {
    const order = await getRequestedOrder(context, request);
    const { data, error } = noteFormSchema.safeParse(request.body);
    if (error) {
      const form = buildRejectedForm(request.body, getFieldErrors(error));
      return sendOfficePage(context, response.status(422), <CancelOrderPage order={order} form={form} />);
    }
    await cancelOrder(context, order.id, { note: data.note, staffEmail: getStaffEmail(request) });
    redirectToOrder(request, response, 'orderCancelled');
  });
}

function registerBalanceRoutes(router: Router, context: ServerContext): void {
  router.get(`${ORDER_ROUTE}/balance`, async (request, response) => {
    const order = await getRequestedOrder(context, request);
    if (!canRecordBalance(order)) {
      return redirectToOrder(request, response, 'orderChanged');
    }
    await sendOfficePage(context, response, <RecordBalancePage order={order} />);
  });

  router.post(`${ORDER_ROUTE}/balance`, async (request, response) => {
    const { orderId } = orderParamsSchema.parse(request.params);
    await recordBalanceReceived(context, orderId, balanceFormSchema.parse(request.body).balanceCents);
    redirectToOrder(request, response, 'balanceRecorded');
  });
}

function registerRefundRoutes(router: Router, context: ServerContext): void {
  router.get(`${ORDER_ROUTE}/refund`, async (request, response) => {
    const order = await getRequestedOrder(context, request);
    const { totalCents } = getDueManualRefund(order);
    if (totalCents === 0) {
      return redirectToOrder(request, response, 'orderChanged');
    }
    await sendOfficePage(context, response, <RecordRefundPage order={order} refundCents={totalCents} />);
  });

  router.post(`${ORDER_ROUTE}/refund`, async (request, response) => {
    const { orderId } = orderParamsSchema.parse(request.params);
    await recordManualRefund(context, orderId, refundFormSchema.parse(request.body).refundCents);
    redirectToOrder(request, response, 'refundRecorded');
  });
}

function registerShipDateRoute(router: Router, context: ServerContext): void {
  router.post(`${ORDER_ROUTE}/ship-date`, async (request, response) => {
    const order = await getRequestedOrder(context, request);
    const { data, error } = createShipDateFormSchema(context).safeParse(request.body);
    if (error) {
      const form = buildRejectedForm(request.body, getFieldErrors(error));
      const events = await listOrderEvents(context, order.id);
      return sendOfficePage(context, response.status(422), <OrderPage order={order} events={events} form={form} />);
    }
    await setShipDate(context, order.id, data.shipDate);
    redirectToOrder(request, response, 'shipDateSaved');
  });
}

export function registerOrderActionRoutes(router: Router, context: ServerContext): void {
  registerAdvanceRoutes(router, context);
  registerCancelRoutes(router, context);
  registerBalanceRoutes(router, context);
  registerRefundRoutes(router, context);
  registerShipDateRoute(router, context);
  router.use(ORDER_ROUTE, handleOrderConflict);
}
