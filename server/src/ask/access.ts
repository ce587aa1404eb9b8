import { secondsInDay, secondsInMinute } from 'date-fns/constants';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimits';
import { requireEntitlement } from '../subscriptions/subscriptions';
import { requireAiConsent } from '../users/aiConsent';

const REQUESTS_PER_USER: RateLimit = { name: 'askRequestsPerUser', maxCount: 20, windowSeconds: secondsInMinute };
const REQUESTS_PER_TEAM: RateLimit = { name: 'askRequestsPerTeam', maxCount: 1000, windowSeconds: secondsInDay };

/** Checks the plan and the consent, and counts one request or transcription against the rate limits. */
export async function authorizeAskRequest(context: ServerContext, { userId, teamId }: Caller): Promise<void> {
  await requireEntitlement(context, teamId, 'ask');
  await requireAiConsent(context, userId);
  await consumeRateLimit(context, REQUESTS_PER_USER, userId);
  await consumeRateLimit(context, REQUESTS_PER_TEAM, teamId);
}
