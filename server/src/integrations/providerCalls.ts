import type { BillingStore } from '@patiowright/core';
import createLimiter, { type Limit } from 'p-limit';
import type { ServerConfig } from '../config';
import { ApiError } from '../http/ApiError';
import type { Integrations } from './types';

const POOL_FRACTION_PER_PROVIDER = 0.2;

/** The integrations that are called under a database lock, so that their answers are applied in order. */
type ProviderName = BillingStore | 'paymentProvider';

/** Each limits the transactions that call its provider, so that one that hangs cannot exhaust the connection pool. */
export type ProviderLimiters = Record<ProviderName, Limit>;

export function createProviderLimiters(config: ServerConfig): ProviderLimiters {
  const concurrency = Math.ceil(config.DATABASE_POOL_SIZE * POOL_FRACTION_PER_PROVIDER);
  return {
    appStore: createLimiter(concurrency),
    googlePlay: createLimiter(concurrency),
    paymentProvider: createLimiter(concurrency),
  };
}

/** Reports a provider's failure as `serviceUnavailable`, after which the phone, the store or the job tries again. */
export async function callProvider<Name extends ProviderName, Result>(
  { integrations }: { integrations: Integrations },
  name: Name,
  sendRequest: (provider: Integrations[Name]) => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest(integrations[name]);
  } catch (error) {
    throw new ApiError({ code: 'serviceUnavailable' }, `Provider request failed: provider=${name}`, { cause: error });
  }
}
