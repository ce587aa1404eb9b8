import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { createServer } from 'vite';
import { createServerProxy, PREVIEW_CONFIG_FILE } from './preview/viteOptions';
import { STAFF_TEST_EMAIL, TEST_LOGINS } from './server/seed/testLogins';
import { forkDevServer } from './server/startServerProcess';

const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';
const LABEL_WIDTH = 24;

function startMetro(): void {
  const cliPath = createRequire(import.meta.url).resolve('react-native/cli.js');
  const metro = spawn(process.execPath, [cliPath, 'start', '--no-interactive', '--port', METRO_PORT], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());
}

function printRow(label: string, value: string): void {
  console.log(`  ${label.padEnd(LABEL_WIDTH)}${value}`);
}

// The server has already printed why it could not start.
const server = await forkDevServer({ isSeeded: true }).catch(() => process.exit(1));
startMetro();
const previewServer = await createServer({
  configFile: PREVIEW_CONFIG_FILE,
  clearScreen: false,
  server: { host: '127.0.0.1', proxy: createServerProxy(server.baseUrl) },
});
await previewServer.listen();

console.log('\nPatiowright is running.\n');
previewServer.resolvedUrls?.local.forEach(url => printRow('App preview', url));
printRow('API', server.baseUrl);
printRow('Back office', `${server.baseUrl}/office`);
printRow('Inbox', `${server.baseUrl}/dev/inbox`);
printRow('Metro', `http://127.0.0.1:${METRO_PORT}`);
console.log('\nSign in with any address or a test login. The code arrives in the inbox beside the preview.\n');
Object.values(TEST_LOGINS).forEach(({ email, description }) => printRow(email, description));
printRow(STAFF_TEST_EMAIL, 'Staff, for the back office');
