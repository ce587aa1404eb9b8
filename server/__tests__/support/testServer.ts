import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import { runOnce } from 'graphile-worker';
import { Client } from 'pg';
import { createApiClient, type ApiClient } from '../../../dev/apiClient';
import { createDevApp } from '../../../dev/server/createDevApp';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { loadDevConfig } from '../../../dev/server/environment';
import { createFakeIntegrations, type FakeIntegrations } from '../../../dev/server/fakes/createFakeIntegrations';
import type { Clock } from '../../src/clock';
import type { Environment } from '../../src/config';
import { createServerContext, type ServerContext } from '../../src/context';
import { migrateDatabase } from '../../src/db/migrate';
import { startHttpServer } from '../../src/http/httpServer';
import type { Integrations } from '../../src/integrations/types';
import { LONG_JOBS, SHORT_JOBS } from '../../src/jobs/registry';
import { createWorkerOptions } from '../../src/jobs/worker';

type TestClock = Clock & { advanceTime: (duration: Duration) => void; resetTime: () => void };

export type TestServerOptions = {
  /** SQL that fills the database before it is migrated. */
  dump?: string;
  environment?: Environment;
  /** Replaces some of the fakes, for example with a real adapter that calls a loopback mock. */
  integrations?: Partial<Integrations>;
};

/** Its own `request` and `requestJson` send no token. */
export type TestServer = ApiClient & {
  context: ServerContext;
  fakes: FakeIntegrations;
  clock: TestClock;
  logLines: string[];
  /** Runs the queued jobs in order, and retries failed ones without their backoff. No worker runs otherwise. */
  runJobs: () => Promise<void>;
  stop: () => Promise<void>;
};

function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    advanceTime(duration) {
      offsetMs += milliseconds(duration);
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}

async function runQueuedJobs(context: ServerContext): Promise<void> {
  await context.pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where attempts > 0), run_at => now())',
  );
  await runOnce({ ...createWorkerOptions(context, [...SHORT_JOBS, ...LONG_JOBS]), concurrency: 1 });
}

// A dump changes the search path of its connection, so it cannot use the pool.
async function restoreDump(databaseUrl: string, dump: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(dump).finally(() => client.end());
}

/** Serves the app from this process, on a free loopback port and a temporary database. */
export async function startTestServer({
  dump,
  environment,
  integrations,
}: TestServerOptions = {}): Promise<TestServer> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  if (dump) {
    await restoreDump(databaseUrl, dump);
  }
  const clock = createTestClock();
  const fakes = createFakeIntegrations(clock);
  const logLines: string[] = [];
  const context = createServerContext({
    config: loadDevConfig({
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    }),
    integrations: { ...fakes, ...integrations },
    clock,
    logDestination: { write: line => logLines.push(line) },
  });
  await migrateDatabase(context);
  const httpServer = await startHttpServer(createDevApp(context, fakes), context.config);
  const runJobs = () => runQueuedJobs(context);

  async function stop(): Promise<void> {
    await httpServer.close();
    await context.pool.end();
    await dropDatabase();
  }

  return { ...createApiClient(`http://127.0.0.1:${httpServer.port}`), context, fakes, clock, logLines, runJobs, stop };
}
