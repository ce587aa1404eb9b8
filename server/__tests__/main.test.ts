import { createDesignSpec, type PdfLink } from '@patiowright/core';
import type { Response } from 'express';
import { createDesign, createQuote } from '../../dev/apiClient';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/server/databases';
import type { ServerContext } from '../src/context';
import { respondWithOutput } from './support/aiMock';
import {
  buildServer,
  BUNDLE_PATH,
  REPOSITORY_DIRECTORY,
  runProgram,
  startBuiltServer,
  type BuiltServer,
} from './support/builtServer';
import { createDatabaseContext, insertEntitledUser } from './support/databaseUsers';
import { uploadImage } from './support/images';
import { downloadPdf } from './support/pdf';
import { startProviderMocks, type ProviderMocks } from './support/providerMocks';

beforeAll(buildServer);

test('without configuration the built server exits and names the missing variables', async () => {
  const execution = runProgram(process.execPath, [BUNDLE_PATH], { cwd: REPOSITORY_DIRECTORY, env: {} });

  await expect(execution).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/DATABASE_URL is not set.*PUBLIC_ORIGIN is not set.*SMTP_HOST is not set/s),
  });
});

describe('the configured built server', () => {
  let database: TemporaryDatabase;
  let context: ServerContext;
  let mocks: ProviderMocks;
  let server: BuiltServer;

  beforeAll(async () => {
    [database, mocks] = await Promise.all([createTemporaryDatabase(), startProviderMocks()]);
    context = createDatabaseContext(database.databaseUrl);
  });
  beforeEach(async () => {
    server = await startBuiltServer({ ...mocks.environment, DATABASE_URL: database.databaseUrl });
  });
  afterEach(() => server.terminate());
  afterAll(async () => {
    await context.pool.end();
    await Promise.all([mocks.stop(), database.dropDatabase()]);
  });

  test('has no dev routes', async () => {
    const response = await fetch(`${server.baseUrl}/dev/inbox`);

    expect(response.status).toBe(404);
  });

  test('renders a proposal with its thumbnail in the PDF thread', async () => {
    const user = await insertEntitledUser(context, server.baseUrl);
    const design = await createDesign(user);
    await uploadImage(user, `/v1/designs/${design.id}/versions/1/thumbnail`);
    const quote = await createQuote(user, design.id);

    const { pdfUrl } = await user.requestJson<PdfLink>('POST', `/v1/quotes/${quote.id}/pdf`);

    expect((await downloadPdf(pdfUrl)).firstPageImageCount).toBe(1);
  });

  test('answers the request in progress after SIGTERM, and then exits with code 0', async () => {
    const user = await insertEntitledUser(context, server.baseUrl);
    const modelCall = new Promise<Response>(resolve => mocks.ai.setResponders(resolve));
    const askRequest = user.request('POST', '/v1/ask', { text: 'Hello', spec: createDesignSpec('straight') });
    const modelResponse = await modelCall;

    const termination = server.terminate();
    await server.waitForLog('Server stopping');
    respondWithOutput({ reply: { kind: 'message', message: 'Hello' } })(modelResponse);

    expect({ status: (await askRequest).status, exitCode: await termination }).toEqual({ status: 200, exitCode: 0 });
  });
});
