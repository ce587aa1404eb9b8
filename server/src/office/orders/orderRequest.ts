import type { Request } from 'express';
import type { ServerContext } from '../../context';
import { getOrderRecord, type OrderRecord } from '../../orders/orderRecords';
import { orderParamsSchema } from '../../orders/params';
import { buildOrderPath } from '../paths';

export const ORDER_ROUTE = buildOrderPath(':orderId');

export function getRequestedOrder(context: ServerContext, request: Request): Promise<OrderRecord> {
  return getOrderRecord(context, orderParamsSchema.parse(request.params).orderId);
}
