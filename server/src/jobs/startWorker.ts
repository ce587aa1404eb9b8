import { run } from 'graphile-worker';
import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Client } from 'pg';
import type { ServerContext } from '../context';
import { acquireWorkerLease } from './queueMaintenance';
import { createWorkerOptions } from './worker';

const RESTART_DELAY_MS = 2000;

type Worker = {
  /** Resolves when the jobs in progress have finished. */
  stop: () => Promise<void>;
};

async function runWorkerPool(context: ServerContext, leaseConnection: Client, end: Promise<unknown>): Promise<void> {
  const events = new EventEmitter();
  const [[{ workerPool }], runner] = await Promise.all([
    once(events, 'pool:create'),
    run({ ...createWorkerOptions(context), events }),
  ]);
  try {
    await acquireWorkerLease(leaseConnection, workerPool.id);
    await Promise.race([runner.promise, end]);
  } finally {
    // `stop` rejects when the runner has already stopped itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
  }
}

async function runJobsWhileConnected(context: ServerContext, stopRequest: Promise<unknown>): Promise<void> {
  const leaseConnection = new Client(context.pool.options);
  const connectionLoss = new Promise(resolve => leaseConnection.on('error', resolve));
  await leaseConnection.connect();
  try {
    await runWorkerPool(context, leaseConnection, Promise.race([connectionLoss, stopRequest]));
  } finally {
    await leaseConnection.end();
  }
}

/**
 * Runs jobs until it is stopped. A worker pool that loses the database no longer knows which jobs it has locked, so a
 * new pool replaces it, and `releaseAbandonedJobs` unlocks them.
 */
export function startWorker(context: ServerContext): Worker {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function runUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      try {
        await runJobsWhileConnected(context, stopRequest);
      } catch (error) {
        context.logger.error({ err: error }, 'Job worker failed');
        await delay(RESTART_DELAY_MS);
      }
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}
