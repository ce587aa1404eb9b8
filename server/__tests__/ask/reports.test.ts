import type { AskReportRequest } from '@patiowright/core';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { signUpUser, type ApiUser } from '../../../dev/apiClient';
import { contentReports } from '../../src/reports/schema';
import { expectApiError, sendConcurrently } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();
let user: ApiUser;

beforeEach(async () => {
  user = await signUpUser(server.baseUrl);
});

function buildReport(): AskReportRequest {
  return { id: randomUUID(), reason: 'incorrect', comment: 'Wrong side', requestText: 'Add a sink', replyText: 'Sink' };
}

function listStoredReports(): Promise<unknown[]> {
  return server.context.database.select().from(contentReports).where(eq(contentReports.userId, user.user.id));
}

test('a report is stored with the request and the reply', async () => {
  const report = buildReport();

  await user.requestJson('POST', '/v1/ask/reports', report);

  expect(await listStoredReports()).toMatchObject([{ ...report, kind: 'ask', reviewedAt: null }]);
});

test('a repeated request stores one report', async () => {
  const report = buildReport();

  await sendConcurrently(2, () => user.requestJson('POST', '/v1/ask/reports', report));

  expect(await listStoredReports()).toHaveLength(1);
});

test('a report needs a reason', async () => {
  const response = await user.request('POST', '/v1/ask/reports', { ...buildReport(), reason: undefined });

  expectApiError(response, 400, { fieldErrors: [{ path: 'reason', message: 'Choose a reason.' }] });
});
