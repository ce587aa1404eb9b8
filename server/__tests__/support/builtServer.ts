import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Environment } from '../../src/config';
import { findFreePort } from './mockServer';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
export const BUNDLE_PATH = 'server/dist/main.js';

export type BuiltServer = {
  baseUrl: string;
  port: string;
  /** Resolves at the next log line that contains `message`. */
  waitForLog: (message: string) => Promise<void>;
  /** Sends `signal`, by default SIGTERM, and resolves with the exit code. */
  terminate: (signal?: NodeJS.Signals) => Promise<number | null>;
};

export const runProgram = promisify(execFile);

export async function buildServer(): Promise<void> {
  await runProgram('npm', ['run', 'build'], { cwd: REPOSITORY_DIRECTORY });
}

/** Runs the bundle as `npm start` does, with only the variables in `environment`, and resolves when it is ready. */
export async function startBuiltServer(
  environment: Environment,
  directory = REPOSITORY_DIRECTORY,
): Promise<BuiltServer> {
  const port = environment.PORT ?? String(await findFreePort());
  const baseUrl = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [join(directory, BUNDLE_PATH)], {
    cwd: directory,
    env: { NODE_ENV: 'production', PORT: port, PUBLIC_ORIGIN: baseUrl, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const log = createInterface(child.stdout);

  function waitForLog(message: string): Promise<void> {
    return new Promise((resolve, reject) => {
      log.once('close', () => reject(new Error(`The server exited before it logged "${message}"`)));
      log.on('line', line => {
        if (line.includes(message)) {
          resolve();
        }
      });
    });
  }

  async function terminate(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  await waitForLog('Server started');
  return { baseUrl, port, waitForLog, terminate };
}
