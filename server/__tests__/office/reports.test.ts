import { reportAskReply, signUpAiUser, type ApiUser } from '../../../dev/apiClient';
import { contentReports } from '../../src/reports/schema';
import { getPageText, signInAsStaff } from '../support/office';
import type { PageClient } from '../support/pageClient';
import { createRenderFixture, requestRender } from '../support/renders';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();
let browser: PageClient;
let user: ApiUser;

beforeAll(async () => {
  browser = await signInAsStaff(server);
  user = await signUpAiUser(server.baseUrl);
});
afterEach(() => server.context.database.delete(contentReports).execute());

test('a report of a reply shows its reason, comment and content', async () => {
  await reportAskReply(user, { reason: 'unsafe', comment: 'Too close', requestText: 'Add a grill', replyText: 'Done' });

  const text = getPageText(await browser.openPage('/office/reports'));

  expect(text).toContain(
    `Unsafe or misleading Ask reply “Too close” They asked Add a grill The reply Done ${user.email}`,
  );
});

test('a report of a render shows its picture', async () => {
  const fixture = await createRenderFixture(server);
  const { body: render } = await requestRender(fixture);
  await server.runJobs();
  await fixture.user.requestJson('POST', `/v1/renders/${render.id}/reports`, {
    id: crypto.randomUUID(),
    reason: 'other',
  });

  const { html } = await browser.openPage('/office/reports');

  expect(html).toMatch(/src="[^"]+\/v1\/media\/[^"]+" alt="The reported render"/);
});

test('a handled report moves from the open list to the handled one', async () => {
  const reportId = await reportAskReply(user, { requestText: 'Add a grill' });

  await browser.submitForm(`/office/reports/${reportId}/review`);

  expect((await browser.openPage('/office/reports')).html).toContain('Nothing to review');
  expect((await browser.openPage('/office/reports?status=handled')).html).toContain('Add a grill');
});

test('the navigation counts the open reports', async () => {
  await Promise.all([reportAskReply(user), reportAskReply(user)]);

  expect(getPageText(await browser.openPage('/office/orders'))).toContain('Orders Catalog Reports 2');
});
