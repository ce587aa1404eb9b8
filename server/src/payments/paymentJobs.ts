import { eq, inArray, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { PaymentEvent, PaymentState } from '../integrations/payments/types';
import { enqueueJob } from '../jobs/enqueueJob';
import type { Job } from '../jobs/types';
import { handleWebhookOnce } from '../webhooks/webhookEvents';
import { updatePayment } from './paymentQueries';
import { reconcilePayment, type PaymentKey } from './reconcilePayment';
import { payments, type PaymentRow } from './schema';

const UNSETTLED_STATES: PaymentState[] = ['open', 'processing', 'refundPending'];

export const reconcilePaymentJob: Job<PaymentKey> = {
  name: 'reconcilePayment',
  payloadSchema: z.object({ id: z.uuid(), orderId: z.uuid() }),
  run: reconcilePayment,
};

async function enqueueReconciliations(context: ServerContext, condition: SQL | undefined): Promise<void> {
  const keys = await context.database
    .select({ id: payments.id, orderId: payments.orderId })
    .from(payments)
    .where(condition);
  for (const key of keys) {
    await enqueueJob(context, reconcilePaymentJob, key);
  }
}

/** Handles a verified event. One about a session that this server did not create has no effect. */
export function receivePaymentEvent(context: ServerContext, { eventId, objectId }: PaymentEvent): Promise<void> {
  const isAffected = or(eq(payments.sessionId, objectId), eq(payments.paymentIntentId, objectId));
  return handleWebhookOnce(context, { provider: 'stripe', eventId }, transaction =>
    enqueueReconciliations(transaction, isAffected),
  );
}

/** Covers webhooks that never arrived. */
export function reconcileUnsettledPayments(context: ServerContext): Promise<void> {
  return enqueueReconciliations(context, or(inArray(payments.state, UNSETTLED_STATES), eq(payments.isDisputed, true)));
}

/** Enqueues the expiry or refund of a cancelled order's payments, so that cancelling does not wait for the provider. */
export async function enqueuePaymentReversals(transaction: ServerContext, orderPayments: PaymentRow[]): Promise<void> {
  for (const { id, orderId, state } of orderPayments) {
    if (state === 'paid') {
      await updatePayment(transaction, id, { state: 'refundPending' });
    }
    await enqueueJob(transaction, reconcilePaymentJob, { id, orderId });
  }
}
