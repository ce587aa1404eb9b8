import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';
import { sql } from 'drizzle-orm';
import type { ClientBase } from 'pg';
import type { ServerContext } from '../context';

const FAILED_JOB_RETENTION_DAYS = 30;
// A new worker pool takes its first jobs just before its lease.
const MIN_ABANDONED_JOB_AGE_SECONDS = 5;

/** Marks the worker pool as alive for as long as `connection` is open. */
export async function acquireWorkerLease(connection: ClientBase, workerPoolId: string): Promise<void> {
  await connection.query('select pg_advisory_lock(hashtext($1))', [workerPoolId]);
}

/** Unlocks the jobs of each worker pool that has lost its lease. graphile-worker would do so only after four hours. */
export async function releaseAbandonedJobs({ database, clock }: ServerContext): Promise<void> {
  const cutoffTime = subSeconds(clock.getCurrentTime(), MIN_ABANDONED_JOB_AGE_SECONDS);
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < ${cutoffTime} and pg_try_advisory_xact_lock(hashtext(locked_by))
    ))`);
}

/** A job without attempts left stays in the queue, and its payload can hold an email with its recipient. */
export async function deleteFailedJobs({ database, clock }: ServerContext): Promise<void> {
  const cutoffTime = subDays(clock.getCurrentTime(), FAILED_JOB_RETENTION_DAYS);
  await database.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and created_at < ${cutoffTime}
    ))`);
}
