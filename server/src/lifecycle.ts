import type { Express } from 'express';
import { once } from 'node:events';
import { ConfigError } from './config';
import type { ServerContext } from './context';
import { migrateDatabase } from './db/migrate';
import { startHttpServer } from './http/httpServer';
import { startWorker } from './jobs/startWorker';

const SHUTDOWN_TIMEOUT_MS = 25_000;

type RunningServer = {
  port: number;
  /** Finishes the requests and jobs in progress, then closes the database connections. */
  stop: () => Promise<void>;
};

/** Migrates the database, then serves `app` and runs the job worker. */
export async function startServer(context: ServerContext, app: Express): Promise<RunningServer> {
  await migrateDatabase(context);
  const httpServer = await startHttpServer(app, context.config);
  const worker = startWorker(context);
  context.logger.info({ host: context.config.HOST, port: httpServer.port }, 'Server started');

  async function stop(): Promise<void> {
    context.logger.info('Server stopping');
    await Promise.all([httpServer.close(), worker.stop()]);
    await context.pool.end();
    context.logger.info('Server stopped');
  }

  return { port: httpServer.port, stop };
}

/** Runs the server that `start` returns until SIGTERM or SIGINT, then stops it and exits the process. */
export async function runUntilTerminated(start: () => Promise<RunningServer>): Promise<never> {
  try {
    const server = await start();
    await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    await server.stop();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}
