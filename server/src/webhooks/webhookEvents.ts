import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { webhookEvents, type WebhookProvider } from './schema';

// Longer than any provider retries a delivery.
const EVENT_RETENTION_DAYS = 30;

/** Records a verified event and runs `handleEvent` in the same transaction, unless the event was received before. */
export function handleWebhookOnce(
  context: ServerContext,
  event: { provider: WebhookProvider; eventId: string },
  handleEvent: (transaction: ServerContext) => Promise<void>,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const insertedRows = await transaction.database
      .insert(webhookEvents)
      .values({ ...event, receivedAt: transaction.clock.getCurrentTime() })
      .onConflictDoNothing()
      .returning();
    if (insertedRows.length > 0) {
      await handleEvent(transaction);
    }
  });
}

export async function deleteOldWebhookEvents({ database, clock }: ServerContext): Promise<void> {
  const cutoffTime = subDays(clock.getCurrentTime(), EVENT_RETENTION_DAYS);
  await database.delete(webhookEvents).where(lt(webhookEvents.receivedAt, cutoffTime));
}
