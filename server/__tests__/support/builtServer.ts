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
  logLines: string[];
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
  const logLines: string[] = [];
  await new Promise<void>((resolve, reject) => {
    child.once('exit', exitCode => reject(new Error(`The server exited during startup with code ${exitCode}`)));
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('"Server started"')) {
        resolve();
      }
    });
  });

  async function terminate(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return { baseUrl, port, logLines, terminate };
}
