import { run, type RunnerOptions } from 'graphile-worker';
import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type { Pool, PoolClient } from 'pg';
import type { ServerContext } from '../context';
import { createPool } from '../db/database';
import { acquireWorkerLease } from './queueMaintenance';
import { LONG_JOBS, SCHEDULED_JOBS, SHORT_JOBS } from './registry';
import { createWorkerOptions } from './worker';

const RESTART_DELAY_MS = 2000;
// Each of the two worker pools has one connection for its lease, one for notifications and one for taking jobs.
const QUEUE_CONNECTION_COUNT = 6;

type Worker = {
  /** Resolves when the jobs in progress have finished. */
  stop: () => Promise<void>;
};

async function runWorkerPool(
  options: RunnerOptions,
  leaseConnection: PoolClient,
  end: Promise<unknown>,
): Promise<void> {
  const events = new EventEmitter();
  const [[{ workerPool }], runner] = await Promise.all([once(events, 'pool:create'), run({ ...options, events })]);
  try {
    await acquireWorkerLease(leaseConnection, workerPool.id);
    await Promise.race([runner.promise, end]);
  } finally {
    // `stop` rejects when the runner has already stopped itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
  }
}

async function runWhileConnected(options: RunnerOptions, pgPool: Pool, stopRequest: Promise<unknown>): Promise<void> {
  const leaseConnection = await pgPool.connect();
  try {
    const end = Promise.race([once(leaseConnection, 'error'), stopRequest]);
    await runWorkerPool({ ...options, pgPool }, leaseConnection, end);
  } finally {
    // Destroying the connection ends the lease.
    leaseConnection.release(true);
  }
}

/**
 * Runs jobs until it is stopped. A worker pool that loses the database no longer knows which jobs it has locked, so a
 * new pool replaces it, and `releaseAbandonedJobs` unlocks them.
 */
export function startWorker(context: ServerContext): Worker {
  const pgPool = createPool({ ...context.config, DATABASE_POOL_SIZE: QUEUE_CONNECTION_COUNT }, context.logger);
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function runUntilStopped(options: RunnerOptions): Promise<void> {
    while (!stopController.signal.aborted) {
      try {
        await runWhileConnected(options, pgPool, stopRequest);
      } catch (error) {
        context.logger.error({ err: error }, 'Job worker failed');
        await delay(RESTART_DELAY_MS);
      }
    }
  }

  const completion = Promise.all([
    runUntilStopped(createWorkerOptions(context, SHORT_JOBS, SCHEDULED_JOBS)),
    runUntilStopped(createWorkerOptions(context, LONG_JOBS)),
  ]);

  async function stop(): Promise<void> {
    stopController.abort();
    await completion;
    await pgPool.end();
  }

  return { stop };
}
