import type { BillingStore } from '@patiowright/core';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { SubscriptionStore } from '../integrations/stores/types';

/** Reports a store's failure as `serviceUnavailable`, after which the phone and the store both send again. */
export async function callStore<Result>(
  { integrations }: ServerContext,
  store: BillingStore,
  sendRequest: (storeApi: SubscriptionStore) => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest(integrations[store]);
  } catch (error) {
    throw new ApiError({ code: 'serviceUnavailable' }, `Store request failed: store=${store}`, { cause: error });
  }
}
