import { priceDesign, type SessionTokens } from '@patiowright/core';
import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiClient, createDesign, createQuote, createUniqueEmail, loadApiUser } from '../../../dev/apiClient';
import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../../dev/server/databases';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import type { ServerContext } from '../../src/context';
import {
  buildServer,
  REPOSITORY_DIRECTORY,
  runProgram,
  startBuiltServer,
  type BuiltServer,
} from '../support/builtServer';
import { createDatabaseContext, insertEntitledUser } from '../support/databaseUsers';
import { uploadImage } from '../support/images';
import { downloadPdf } from '../support/pdf';
import { startProviderMocks, type ProviderMocks } from '../support/providerMocks';

// The paths and the command that docs/deployment.md names.
const DEPLOYED_PATHS = [
  '.npmrc',
  'package.json',
  'package-lock.json',
  'packages/core/package.json',
  'server/package.json',
  'server/dist',
  'server/fonts',
  'server/migrations',
  'server/static',
];
const INSTALL_ARGUMENTS = ['ci', '--omit=dev', '--workspace=server'];
const SETUP_TIMEOUT_MS = 300_000;

let directory: string;
let database: TemporaryDatabase;
let context: ServerContext;
let mocks: ProviderMocks;
let servers: BuiltServer[];

beforeAll(async () => {
  await buildServer();
  directory = await mkdtemp(join(tmpdir(), 'patiowright-deployment-'));
  for (const path of DEPLOYED_PATHS) {
    await cp(join(REPOSITORY_DIRECTORY, path), join(directory, path), { recursive: true });
  }
  await runProgram('npm', [...INSTALL_ARGUMENTS, '--prefer-offline', '--no-audit'], { cwd: directory });

  [database, mocks] = await Promise.all([createTemporaryDatabase(), startProviderMocks()]);
  context = createDatabaseContext(database.databaseUrl);
  const environment = { ...mocks.environment, DATABASE_URL: database.databaseUrl };
  servers = await Promise.all([startBuiltServer(environment, directory), startBuiltServer(environment, directory)]);
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all([...servers.map(server => server.terminate()), context.pool.end()]);
  await Promise.all([mocks.stop(), database.dropDatabase(), rm(directory, { recursive: true })]);
});

test.each(['esbuild', 'jest', 'react-native', 'tsx'])('the installation has no %s', async packageName => {
  expect(await readdir(join(directory, 'node_modules'))).not.toContain(packageName);
});

test('npm start runs the bundle', async () => {
  const execution = runProgram('npm', ['start', '--no-update-notifier'], {
    cwd: directory,
    env: { PATH: process.env.PATH },
  });

  await expect(execution).rejects.toMatchObject({ stderr: expect.stringContaining('DATABASE_URL is not set') });
});

test('two processes that start together on an empty database are both healthy', async () => {
  const responses = await Promise.all(servers.map(server => fetch(`${server.baseUrl}/health`)));

  expect(responses.map(response => response.status)).toEqual([200, 200]);
});

test('a user signs in with a code sent over SMTP, saves a design and prices it', async () => {
  const { baseUrl, requestJson } = createApiClient(servers[0].baseUrl);
  const email = createUniqueEmail();
  await requestJson('POST', '/v1/auth/codes', { email });
  const code = mocks.smtp.receivedEmails.at(-1)?.text?.match(/\d{6}/)?.[0];
  const tokens = await requestJson<SessionTokens>('POST', '/v1/auth/sessions', { email, code });
  const user = await loadApiUser(baseUrl, tokens);

  const design = await createDesign(user, { spec: FURNISHED_L_SPEC });
  const quote = await createQuote(user, design.id);

  expect(quote.snapshot.price).toEqual(priceDesign(FURNISHED_L_SPEC, STARTER_CATALOG, design.quoteSettings));
});

test('a proposal with a thumbnail is rendered with the main and the fallback fonts', async () => {
  const user = await insertEntitledUser(context, servers[0].baseUrl);
  const design = await createDesign(user, { name: 'Lakeview 庭院' });
  await uploadImage(user, `/v1/designs/${design.id}/versions/1/thumbnail`);
  const quote = await createQuote(user, design.id);

  const { pdfUrl } = await user.requestJson<{ pdfUrl: string }>('POST', `/v1/quotes/${quote.id}/pdf`);

  expect((await downloadPdf(pdfUrl)).text).toMatch(/Lakeview\s+庭\s*院/);
});

test.each(['/static/pages.css', '/static/office/layout.css', '/office/sign-in'])('%s is served', async path => {
  expect((await fetch(`${servers[0].baseUrl}${path}`)).status).toBe(200);
});

test("the pages' fonts are served", async () => {
  const stylesheetUrl = `${servers[0].baseUrl}/static/pages.css`;
  const fontPaths = (await (await fetch(stylesheetUrl)).text()).match(/[\w./-]+\.ttf/g) ?? [];

  const responses = await Promise.all(fontPaths.map(path => fetch(new URL(path, stylesheetUrl), { method: 'HEAD' })));

  expect(new Set(responses.map(response => response.status))).toEqual(new Set([200]));
});
