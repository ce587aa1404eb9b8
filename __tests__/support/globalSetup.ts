import { startServerProcess, type ServerProcess } from '../../dev/server/startServerProcess';

declare global {
  var appTestServer: ServerProcess;
}

/** All app tests share one server. Each test signs up its own users, so none sees another's data. */
export default async function startAppTestServer() {
  globalThis.appTestServer = await startServerProcess();
  process.env.TEST_SERVER_URL = globalThis.appTestServer.baseUrl;
}
