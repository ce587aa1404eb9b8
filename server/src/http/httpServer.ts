import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerConfig } from '../config';

// Longer than the idle timeout of common load balancers, which otherwise reuse a connection while it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export type HttpServer = {
  port: number;
  /** Stops accepting connections, and resolves when the requests in progress have been answered. */
  close: () => Promise<void>;
};

export async function startHttpServer(
  app: RequestListener,
  config: Pick<ServerConfig, 'HOST' | 'PORT'>,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(config.PORT, config.HOST), 'listening');

  async function close(): Promise<void> {
    // `server.close` closes only the connections that are idle at that moment; the others stay alive afterward.
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await once(server.close(), 'close');
    clearInterval(idleCheck);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
