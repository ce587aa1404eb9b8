import type { Router } from 'express';
import type { ServerContext } from '../../../server/src/context';
import { orderParamsSchema } from '../../../server/src/orders/params';
import { listPayments, updatePayment } from '../../../server/src/payments/paymentQueries';

/** The fake payment provider has no disputes, so this marks the order's newest payment directly. */
export function registerDisputeRoutes(router: Router, context: ServerContext): void {
  router.put('/orders/:orderId/dispute', async (request, response) => {
    const { orderId } = orderParamsSchema.parse(request.params);
    const [payment] = await listPayments(context, [orderId]);
    await updatePayment(context, payment.id, { isDisputed: true });
    response.sendStatus(204);
  });
}
