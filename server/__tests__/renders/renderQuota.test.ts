import { createDesign, signInUser, signUpTeammate } from '../../../dev/apiClient';
import { renderUsages } from '../../src/renders/schema';
import {
  createRenderFixture,
  fetchRemainingCount,
  fetchRenders,
  requestRender,
  type RenderFixture,
} from '../support/renders';
import { countByStatus, expectApiError, sendConcurrently } from '../support/responses';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let fixture: RenderFixture;

// A server for each test, because the tests leave jobs queued and move the clock.
beforeEach(async () => {
  server = await startTestServer();
  fixture = await createRenderFixture(server);
});
afterEach(() => server.stop());

async function createFailedRender(): Promise<string> {
  const { body } = await requestRender(fixture);
  server.fakes.imageModel.failNextRequest();
  await server.runJobs();
  return body.id;
}

test('40 concurrent requests start 30 renders', async () => {
  const responses = await sendConcurrently(40, () => requestRender(fixture));

  expect(countByStatus(responses)).toEqual({ 201: 30, 402: 10 });
  expect(await fetchRemainingCount(fixture)).toBe(0);
});

test('teammates share one quota', async () => {
  const teammate = await signUpTeammate(fixture.user);

  await requestRender(fixture);

  expect(await fetchRemainingCount({ ...fixture, user: teammate })).toBe(29);
});

test('a failed render gives its count back', async () => {
  await createFailedRender();

  expect(await fetchRemainingCount(fixture)).toBe(30);
});

test('a failed render finishes after a retry', async () => {
  await fixture.user.requestJson('POST', `/v1/renders/${await createFailedRender()}/retry`);

  await server.runJobs();

  expect(await fetchRenders(fixture)).toMatchObject([{ state: 'done', error: null }]);
});

test('concurrent retries of one render count once', async () => {
  const renderId = await createFailedRender();

  await sendConcurrently(3, () => fixture.user.requestJson('POST', `/v1/renders/${renderId}/retry`));

  expect(await fetchRemainingCount(fixture)).toBe(29);
});

test('a retry at the limit is refused, and the render stays failed', async () => {
  const renderId = await createFailedRender();
  const usage = { teamId: fixture.user.team.id, createdAt: server.clock.getCurrentTime() };
  await server.context.database.insert(renderUsages).values(Array(30).fill(usage));

  const response = await fixture.user.request('POST', `/v1/renders/${renderId}/retry`);

  expectApiError(response, 402, { code: 'renderLimitExceeded', limit: 30 });
  expect(await fetchRenders(fixture)).toMatchObject([{ state: 'failed' }]);
});

test('a deleted render still counts', async () => {
  const { body } = await requestRender(fixture);

  await fixture.user.requestJson('DELETE', `/v1/renders/${body.id}`);

  expect(await fetchRenders(fixture)).toEqual([]);
  expect(await fetchRemainingCount(fixture)).toBe(29);
});

test('a render of a deleted design still counts', async () => {
  const otherDesign = await createDesign(fixture.user);
  await requestRender(fixture, { designId: otherDesign.id });

  await fixture.user.requestJson('DELETE', `/v1/designs/${otherDesign.id}`);

  expect(await fetchRemainingCount(fixture)).toBe(29);
});

test('the quota is full again in the next month', async () => {
  await requestRender(fixture);

  server.clock.advanceTime({ days: 31 });

  const user = await signInUser(server.baseUrl, fixture.user.email);
  expect(await fetchRemainingCount({ ...fixture, user })).toBe(30);
});
