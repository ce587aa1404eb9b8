import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Job } from './types';

/** Adds a job to the queue. Pass the transaction of the change that causes it, so that both commit or neither. */
export async function enqueueJob<Payload>(
  transaction: ServerContext,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  await transaction.database.execute(sql`
    select graphile_worker.add_job(
      ${job.name},
      payload => ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${job.delaySeconds ?? 0}),
      max_attempts => ${job.maxAttempts ?? null}
    )`);
}
