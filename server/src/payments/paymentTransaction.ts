import type { ServerContext } from '../context';
import { runWithOrderLock, type OrderRecord } from '../orders/orderRecords';

/** Like `runWithOrderLock`, for an `operation` that calls the payment provider. Calls must not be nested. */
export function runPaymentTransaction<Result>(
  context: ServerContext,
  orderId: string,
  operation: (transaction: ServerContext, order: OrderRecord) => Promise<Result>,
): Promise<Result> {
  return context.providerLimiters.paymentProvider(() => runWithOrderLock(context, orderId, operation));
}
