import { millisecondsInSecond } from 'date-fns/constants';
import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { createSignature } from '../signatures';
import { rateLimits } from './schema';

/** `RATE_LIMIT_MULTIPLIER` scales every `maxCount`. */
export type RateLimit = { name: string; maxCount: number; windowSeconds: number };

/**
 * Counts one use by `subject`, such as a user id or an IP address, and throws `rateLimited` past the limit.
 * Call it outside a transaction: it needs a connection of its own.
 */
export async function consumeRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: Math.ceil(limit.maxCount * context.config.RATE_LIMIT_MULTIPLIER),
    duration: limit.windowSeconds,
  });
  try {
    // Hashing bounds the key's length and keeps addresses out of the table.
    await limiter.consume(createSignature(context.config, ['rateLimit', subject]));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / millisecondsInSecond);
    throw new ApiError({ code: 'rateLimited', retryAfterSeconds }, `Rate limit exceeded: ${limit.name}`);
  }
}

export async function deleteExpiredRateLimits({ database, clock }: ServerContext): Promise<void> {
  await database.delete(rateLimits).where(lt(rateLimits.expire, clock.getCurrentTime().getTime()));
}
