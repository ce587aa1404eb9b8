import { buildOrderDeepLink, type Order } from '@patiowright/core';
import {
  createOrder,
  payDeposit,
  progressOrder,
  setOrderShipDate,
  signUpTeammate,
  signUpUser,
  type ApiUser,
} from '../../../dev/apiClient';
import { runInTransaction } from '../../src/db/transaction';
import type { PushMessage } from '../../src/integrations/push/types';
import { cancelOrder } from '../../src/orders/staffOperations';
import { registerDeviceToken } from '../../src/push/deviceTokens';
import { registerDevice } from '../support/devices';
import { deleteMembership } from '../support/memberships';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();
let user: ApiUser;
let order: Order;
let token: string;

beforeEach(async () => {
  user = await signUpUser(server.baseUrl, { plan: 'pro' });
  token = await registerDevice(user);
  order = await createOrder(user);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.runJobs();
});

async function receiveMessages(deviceToken: string): Promise<PushMessage[]> {
  await server.runJobs();
  return server.fakes.pushSender.drainMessages(deviceToken);
}

test('each status change sends a push that links to the order', async () => {
  const url = buildOrderDeepLink({ teamId: user.team.id, orderId: order.id });

  await progressOrder(user, order.id, { status: 'inProduction' });

  expect(await receiveMessages(token)).toMatchObject([
    { title: `Order ${order.number}: Deposit paid`, body: order.designName, url },
    { title: `Order ${order.number}: In production`, body: order.designName, url },
  ]);
});

test('a ship date is announced only when it changes', async () => {
  await setOrderShipDate(user, order.id, '2027-02-05');
  await setOrderShipDate(user, order.id, '2027-02-05');

  expect(await receiveMessages(token)).toMatchObject([{ title: `Order ${order.number}: Ships around Feb 5, 2027` }]);
});

test('a teammate is notified too', async () => {
  const teammateToken = await registerDevice(await signUpTeammate(user));

  await payDeposit(user, order.id);

  expect(await receiveMessages(teammateToken)).toHaveLength(1);
});

test('a member who is removed before the job runs is not notified', async () => {
  await payDeposit(user, order.id);

  await deleteMembership(server, user);

  expect(await receiveMessages(token)).toEqual([]);
});

test('signing out removes the token', async () => {
  const teammate = await signUpTeammate(user);
  await user.requestJson('DELETE', '/v1/auth/sessions/current');

  await payDeposit(teammate, order.id);

  expect(await receiveMessages(token)).toEqual([]);
});

test('a registration that a sign-out overtakes is unauthenticated', async () => {
  const registration = registerDeviceToken(server.context, { token, sessionId: crypto.randomUUID() });

  await expect(registration).rejects.toMatchObject({ details: { code: 'unauthenticated' } });
});

test('a token follows the user who signs in on the device', async () => {
  await registerDevice(await signUpUser(server.baseUrl), token);

  await payDeposit(user, order.id);

  expect(await receiveMessages(token)).toEqual([]);
});

test('a refreshed token replaces the earlier one', async () => {
  const refreshedToken = await registerDevice(user);

  await payDeposit(user, order.id);

  expect(await receiveMessages(token)).toEqual([]);
  expect(await receiveMessages(refreshedToken)).toHaveLength(1);
});

test('a change that is rolled back sends nothing', async () => {
  const failedChange = runInTransaction(server.context, async transaction => {
    await cancelOrder(transaction, order.id, { note: null, staffEmail: 'staff@example.com' });
    throw new Error('Forced rollback');
  });

  await expect(failedChange).rejects.toThrow('Forced rollback');
  expect(await receiveMessages(token)).toEqual([]);
});

test('an unregistered token gets no further messages', async () => {
  jest.spyOn(server.fakes.pushSender, 'sendPush').mockResolvedValueOnce('unregistered');
  await payDeposit(user, order.id);
  await server.runJobs();

  await setOrderShipDate(user, order.id, '2027-02-05');

  expect(await receiveMessages(token)).toEqual([]);
});
