import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/**
 * Starts a server before the first test of the file or `describe` block, and stops it after the last.
 * The returned object receives its properties in `beforeAll`, so only hooks and tests may read them.
 */
export function setUpServer<Server extends { stop: () => Promise<unknown> }>(
  startServer: () => Promise<Server>,
): Server {
  const server = {} as Server;
  beforeAll(async () => Object.assign(server, await startServer()));
  afterAll(() => server.stop());
  return server;
}

export function setUpTestServer(options?: TestServerOptions): TestServer {
  return setUpServer(() => startTestServer(options));
}
