import type { Express } from 'express';
import { startHttpServer } from '../../src/http/httpServer';

export type MockServer = { baseUrl: string; stop: () => Promise<void> };

/** Serves a provider's mock on a free loopback port. */
export async function startMockServer(app: Express): Promise<MockServer> {
  const { port, close } = await startHttpServer(app, { HOST: '127.0.0.1', PORT: 0 });
  return { baseUrl: `http://127.0.0.1:${port}`, stop: close };
}

/** For a program that must know its port before it listens. */
export async function findFreePort(): Promise<number> {
  const { port, close } = await startHttpServer(() => {}, { HOST: '127.0.0.1', PORT: 0 });
  await close();
  return port;
}
