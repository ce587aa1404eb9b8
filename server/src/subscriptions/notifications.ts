import type { BillingStore } from '@patiowright/core';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { callProvider } from '../integrations/providerCalls';
import type { NotificationRequest } from '../integrations/stores/types';
import { enqueueJob } from '../jobs/enqueueJob';
import { handleWebhookOnce } from '../webhooks/webhookEvents';
import { syncSubscriptionJob } from './syncSubscription';

/** A notification only says which purchase changed. The job asks the store for its state. */
export async function receiveNotification(
  context: ServerContext,
  store: BillingStore,
  request: NotificationRequest,
): Promise<void> {
  const notification = await callProvider(context, store, storeApi => storeApi.verifyNotification(request));
  if (!notification) {
    throw new ApiError({ code: 'unauthenticated' }, `The notification failed verification: store=${store}`);
  }
  const { eventId, purchase } = notification;
  if (purchase) {
    await handleWebhookOnce(context, { provider: store, eventId }, transaction =>
      enqueueJob(transaction, syncSubscriptionJob, { ...purchase, store }),
    );
  }
}
