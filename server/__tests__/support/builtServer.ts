import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Environment } from '../../src/config';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
export const BUNDLE_PATH = 'server/dist/main.js';

export type BuiltServer = {
  baseUrl: string;
  port: number;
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
  const child = spawn(process.execPath, [join(directory, BUNDLE_PATH)], {
    cwd: directory,
    env: { NODE_ENV: 'production', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    child.once('exit', exitCode => reject(new Error(`The server exited during startup with code ${exitCode}`)));
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('"Server started"')) {
        resolve(JSON.parse(line).port);
      }
    });
  });

  async function terminate(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return { baseUrl: `http://127.0.0.1:${port}`, port, logLines, terminate };
}
