import { Client } from 'pg';
import {
  createClient,
  createDesign,
  createQuote,
  payDeposit,
  reportAskReply,
  saveVersion,
  signUpTeammate,
  submitOrder,
} from '../../../dev/apiClient';
import { signInAsStaff } from '../support/office';
import type { PageClient } from '../support/pageClient';
import { createRenderFixture, requestRender, type RenderFixture } from '../support/renders';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();
let staff: PageClient;
let fixture: RenderFixture;

async function addRowToEveryList(): Promise<void> {
  const { user, designId } = fixture;
  await createDesign(user, { clientId: (await createClient(user)).id });
  await saveVersion(user, designId);
  const order = await submitOrder(user, (await createQuote(user, designId)).id);
  await payDeposit(user, order.id);
  await Promise.all([requestRender(fixture), reportAskReply(user), signUpTeammate(user)]);
}

async function countQueries(sendRequest: () => Promise<unknown>): Promise<number> {
  const querySpy = jest.spyOn(Client.prototype, 'query');
  await sendRequest();
  const queryCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return queryCount;
}

async function expectConstantQueryCount(sendRequest: () => Promise<unknown>): Promise<void> {
  const queryCount = await countQueries(sendRequest);

  await addRowToEveryList();

  expect(queryCount).toBeGreaterThan(0);
  expect(await countQueries(sendRequest)).toBe(queryCount);
}

beforeAll(async () => {
  staff = await signInAsStaff(server);
  fixture = await createRenderFixture(server);
  await addRowToEveryList();
});

test.each([
  '/v1/clients',
  '/v1/designs',
  '/v1/designs?search=lakeview',
  '/v1/designs/:designId/versions',
  '/v1/orders',
  '/v1/quotes?designId=:designId',
  '/v1/renders?designId=:designId',
  '/v1/team',
])('the query count of GET %s does not grow with its rows', async path => {
  await expectConstantQueryCount(() => fixture.user.requestJson('GET', path.replace(':designId', fixture.designId)));
});

test.each(['/office/orders', '/office/reports'])('the query count of %s does not grow with its rows', async path => {
  await expectConstantQueryCount(() => staff.openPage(path));
});
