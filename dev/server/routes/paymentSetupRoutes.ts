import type { Request, Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../../../server/src/context';
import { orderParamsSchema } from '../../../server/src/orders/params';
import { listPayments, updatePayment } from '../../../server/src/payments/paymentQueries';
import type { PaymentRow } from '../../../server/src/payments/schema';

const refundStateRequestSchema = z.object({ state: z.enum(['refundPending', 'refundFailed']) });

/** The fake payment provider has no disputes and refunds at once, so these mark the order's newest payment directly. */
export function registerPaymentSetupRoutes(router: Router, context: ServerContext): void {
  async function updateNewestPayment(request: Request, changes: Partial<PaymentRow>): Promise<void> {
    const { orderId } = orderParamsSchema.parse(request.params);
    const [payment] = await listPayments(context, [orderId]);
    await updatePayment(context, payment.id, changes);
  }

  router.put('/orders/:orderId/dispute', async (request, response) => {
    await updateNewestPayment(request, { isDisputed: true });
    response.sendStatus(204);
  });

  router.put('/orders/:orderId/refund-state', async (request, response) => {
    await updateNewestPayment(request, { ...refundStateRequestSchema.parse(request.body), refundedCents: 0 });
    response.sendStatus(204);
  });
}
