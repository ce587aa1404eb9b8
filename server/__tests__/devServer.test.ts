import { readInbox, signInUser, signUpUser } from '../../dev/apiClient';
import { TEST_LOGINS } from '../../dev/server/seed/testLogins';
import { startServerProcess } from '../../dev/server/startServerProcess';
import { setUpServer } from './support/setUpServer';

const server = setUpServer(() => startServerProcess({ isSeeded: true }));

test.each([
  { email: TEST_LOGINS.free.email, accountType: 'homeowner', plan: 'free', role: 'admin' },
  { email: TEST_LOGINS.pro.email, accountType: 'contractor', plan: 'pro', role: 'admin' },
  { email: TEST_LOGINS.proPlus.email, accountType: 'contractor', plan: 'proPlus', role: 'admin' },
  { email: TEST_LOGINS.teammate.email, accountType: 'contractor', plan: 'proPlus', role: 'member' },
])(
  '$email signs in as $role of a $accountType team on $plan that has designs',
  async ({ email, role, ...expectedTeam }) => {
    const { user, team } = await signInUser(server.baseUrl, email);

    expect(user.role).toBe(role);
    expect(team).toMatchObject(expectedTeam);
    expect(team.designCount).toBeGreaterThan(0);
  },
);

test('the inbox without an address lists all recent mail, newest first', async () => {
  const firstUser = await signUpUser(server.baseUrl);
  const secondUser = await signUpUser(server.baseUrl);

  const inbox = await readInbox(server.baseUrl);

  expect(inbox.slice(0, 2).map(email => email.to)).toEqual([secondUser.email, firstUser.email]);
});
