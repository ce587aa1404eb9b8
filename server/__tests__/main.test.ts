import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createApiClient, createUniqueEmail } from '../../dev/apiClient';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/server/databases';
import { buildAiConfig } from './support/aiMock';
import { createAppleSigner } from './support/appleSigner';
import { generateGoogleEnvironment } from './support/googleMock';
import { startSmtpServer, type TestSmtpServer } from './support/smtpServer';
import { generateAppStoreEnvironment, GOOGLE_PLAY_ENVIRONMENT } from './support/storeEnvironments';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const BUNDLE_PATH = `${SERVER_DIRECTORY}dist/main.js`;

type BuiltServer = { baseUrl: string; terminate: () => Promise<number> };

const runProgram = promisify(execFile);

beforeAll(() => runProgram('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY }));

/** `terminate` sends SIGTERM and resolves with the exit code. */
async function startBuiltServer(env: Record<string, string>): Promise<BuiltServer> {
  const child = spawn(process.execPath, [BUNDLE_PATH], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(child, 'exit');
  const [firstLogLine] = await once(createInterface(child.stdout), 'line');

  async function terminate(): Promise<number> {
    child.kill('SIGTERM');
    const [exitCode] = await exit;
    return exitCode;
  }

  return { baseUrl: `http://127.0.0.1:${JSON.parse(firstLogLine).port}`, terminate };
}

test('without configuration the built server exits and names the missing variables', async () => {
  const execution = runProgram(process.execPath, [BUNDLE_PATH], { env: {} });

  await expect(execution).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/DATABASE_URL is not set.*SMTP_HOST is not set/s),
  });
});

describe('the configured built server', () => {
  let temporaryDatabase: TemporaryDatabase;
  let smtpServer: TestSmtpServer;
  let server: BuiltServer;

  beforeEach(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    smtpServer = await startSmtpServer();
    const { rootCertificate } = await createAppleSigner();
    server = await startBuiltServer({
      DATABASE_URL: temporaryDatabase.databaseUrl,
      SIGNING_SECRET: randomUUID(),
      SUPPORT_EMAIL: 'support@example.com',
      PORT: '0',
      MANUFACTURER_EMAIL: 'orders@example.com',
      MANUFACTURER_PHONE: '(800) 555-0126',
      STRIPE_SECRET_KEY: randomUUID(),
      STRIPE_WEBHOOK_SECRET: randomUUID(),
      STRIPE_API_URL: `http://127.0.0.1:${smtpServer.environment.SMTP_PORT}`,
      FCM_PROJECT_ID: 'test-project',
      AI_PROVIDER_NAME: 'Example AI',
      ...buildAiConfig(`http://127.0.0.1:${smtpServer.environment.SMTP_PORT}`),
      ...generateGoogleEnvironment(),
      ...GOOGLE_PLAY_ENVIRONMENT,
      ...generateAppStoreEnvironment(rootCertificate, `http://127.0.0.1:${smtpServer.environment.SMTP_PORT}`),
      ...smtpServer.environment,
    });
  });

  afterEach(async () => {
    await server.terminate();
    await Promise.all([smtpServer.stop(), temporaryDatabase.dropDatabase()]);
  });

  test('signs a user in with a code sent over SMTP', async () => {
    const { request, requestJson } = createApiClient(server.baseUrl);
    const email = createUniqueEmail();
    await requestJson('POST', '/v1/auth/codes', { email });
    const code = smtpServer.receivedEmails[0].text?.match(/\d{6}/)?.[0];

    const response = await request('POST', '/v1/auth/sessions', { email, code });

    expect(response.status).toBe(201);
  });

  test('has no dev routes', async () => {
    const response = await fetch(`${server.baseUrl}/dev/inbox`);

    expect(response.status).toBe(404);
  });

  test('exits with code 0 on SIGTERM', async () => {
    await fetch(`${server.baseUrl}/health`);

    expect(await server.terminate()).toBe(0);
  });
});
