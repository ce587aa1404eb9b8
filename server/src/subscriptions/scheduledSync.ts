import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { between } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { enqueueJob } from '../jobs/enqueueJob';
import { subscriptions } from './schema';
import { syncSubscriptionJob } from './syncSubscription';

// Both stores retry a failed payment for up to 60 days, and the App Store renews up to a day early.
const DAYS_AFTER_EXPIRY = 60;
const DAYS_BEFORE_EXPIRY = 1;

/** Covers lost notifications, by synchronizing each subscription that is near its expiry. */
export async function enqueueSubscriptionSyncs(context: ServerContext): Promise<void> {
  const currentTime = context.clock.getCurrentTime();
  const purchases = await context.database
    .select({ store: subscriptions.store, purchaseId: subscriptions.purchaseId, isSandbox: subscriptions.isSandbox })
    .from(subscriptions)
    .where(
      between(
        subscriptions.expiresAt,
        subDays(currentTime, DAYS_AFTER_EXPIRY),
        addDays(currentTime, DAYS_BEFORE_EXPIRY),
      ),
    );
  for (const purchase of purchases) {
    await enqueueJob(context, syncSubscriptionJob, purchase);
  }
}
