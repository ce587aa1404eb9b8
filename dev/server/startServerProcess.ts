import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Environment } from '../../server/src/config';
import { createTemporaryDatabase } from './databases';

// Relative to the repository root, which is the working directory of every npm script.
const DEV_SERVER_PATH = 'dev/server/main.ts';
const TSCONFIG_PATH = 'dev/server/tsconfig.json';

type ServerProcessOptions = {
  /** Whether an empty database gets the test logins and their data. */
  isSeeded?: boolean;
  environment?: Environment;
};

type ForkedServer = { baseUrl: string; stop: () => Promise<void> };

export type ServerProcess = ForkedServer & { databaseUrl: string };

/** Forks the dev server on the configured port and database, and resolves when it is ready for requests. */
export async function forkDevServer({ isSeeded = false, environment }: ServerProcessOptions): Promise<ForkedServer> {
  const child = fork(DEV_SERVER_PATH, isSeeded ? [] : ['--skip-seed'], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...environment, TSX_TSCONFIG_PATH: TSCONFIG_PATH },
  });
  const exit = once(child, 'exit');
  const { baseUrl } = await new Promise<{ baseUrl: string }>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode => reject(new Error(`The dev server exited during startup with code ${exitCode}`)));
  });

  async function stop(): Promise<void> {
    child.kill();
    await exit;
  }

  return { baseUrl, stop };
}

/** Forks the dev server on a free loopback port and a temporary database, which `stop` drops. */
export async function startServerProcess(options: ServerProcessOptions = {}): Promise<ServerProcess> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const environment = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', ...options.environment };
  try {
    const server = await forkDevServer({ ...options, environment });
    return { baseUrl: server.baseUrl, databaseUrl, stop: () => server.stop().finally(dropDatabase) };
  } catch (error) {
    await dropDatabase();
    throw error;
  }
}
