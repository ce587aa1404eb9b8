import { eq } from 'drizzle-orm';
import {
  createDesign,
  createOrder,
  getDesign,
  getTeam,
  sendInvitation,
  signInUser,
  signUpTeammate,
  signUpUser,
  type ApiUser,
} from '../../../dev/apiClient';
import { designs } from '../../src/designs/schema';
import { getOrderRecord } from '../../src/orders/orderRecords';
import { teams } from '../../src/teams/schema';
import { expectApiError } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();
let user: ApiUser;

beforeEach(async () => {
  user = await signUpUser(server.baseUrl, { plan: 'pro' });
});

const deleteAccount = (owner: ApiUser) => owner.requestJson('DELETE', '/v1/me');

test('deleting an account ends its sessions on every phone', async () => {
  const otherSession = await signInUser(server.baseUrl, user.email);

  await deleteAccount(user);

  expectApiError(await otherSession.request('GET', '/v1/me'), 401, { code: 'unauthenticated' });
});

test('the address of a deleted account signs up as a new user', async () => {
  await createDesign(user);

  await deleteAccount(user);

  expect(await signInUser(server.baseUrl, user.email)).toMatchObject({
    user: { displayName: null },
    team: { plan: 'free', designCount: 0 },
  });
});

test('the designs of a team with no other member are deleted', async () => {
  const design = await createDesign(user);

  await deleteAccount(user);

  expect(await server.context.database.$count(designs, eq(designs.id, design.id))).toBe(0);
});

test('an order stays with the manufacturer, with its snapshot', async () => {
  const order = await createOrder(user);
  const { snapshot, shippingAddress } = await getOrderRecord(server.context, order.id);

  await deleteAccount(user);

  expect(await getOrderRecord(server.context, order.id)).toMatchObject({ teamId: null, snapshot, shippingAddress });
});

test("a team with another member keeps the deleted user's designs", async () => {
  const member = await signUpTeammate(user);
  const design = await createDesign(user);

  await deleteAccount(user);

  expect(await getDesign(member, design.id)).toEqual(design);
});

test('the earliest member succeeds the last admin', async () => {
  const firstMember = await signUpTeammate(user);
  await signUpTeammate(user);

  await deleteAccount(user);

  expect((await getTeam(firstMember)).members).toMatchObject([
    { userId: firstMember.user.id, role: 'admin' },
    { role: 'member' },
  ]);
});

test("a team that was named after the deleted user takes its successor's name", async () => {
  const member = await signUpTeammate(user, { displayName: 'Team tester' });

  await deleteAccount(user);

  expect((await getTeam(member)).name).toBe('Team tester’s team');
});

test('two admins who delete their accounts at once leave an admin', async () => {
  const secondAdmin = await signUpTeammate(user, { role: 'admin' });
  const member = await signUpTeammate(user);

  await Promise.all([user, secondAdmin].map(deleteAccount));

  expect((await getTeam(member)).members).toMatchObject([{ role: 'admin' }]);
});

test('the last two members who delete their accounts at once leave no empty team', async () => {
  const member = await signUpTeammate(user);

  await Promise.all([user, member].map(deleteAccount));

  expect(await server.context.database.$count(teams, eq(teams.id, user.team.id))).toBe(0);
});

test('invitations to the deleted address are removed', async () => {
  const otherAdmin = await signUpUser(server.baseUrl);
  await sendInvitation(otherAdmin, user.email);

  await deleteAccount(user);

  expect((await getTeam(otherAdmin)).invitations).toEqual([]);
});
