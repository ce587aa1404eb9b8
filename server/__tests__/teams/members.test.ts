import type { Me, TeamRole } from '@patiowright/core';
import {
  acceptInvitation,
  createDesign,
  createSessionClient,
  getTeam,
  removeMember,
  sendInvitation,
  signUpTeammate,
  signUpUser,
  type ApiResponse,
  type ApiUser,
  type HttpMethod,
} from '../../../dev/apiClient';
import { expectApiError } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();
let admin: ApiUser;

beforeEach(async () => {
  admin = await signUpUser(server.baseUrl);
});

const getMemberPath = ({ user }: ApiUser) => `/v1/team/members/${user.id}`;

function requestRole(caller: ApiUser, member: ApiUser, role: TeamRole): Promise<ApiResponse<unknown>> {
  return caller.request('PATCH', getMemberPath(member), { role });
}

async function listRoles(member: ApiUser): Promise<TeamRole[]> {
  return (await getTeam(member)).members.map(({ role }) => role);
}

function getDefaultMe({ tokens }: ApiUser): Promise<Me> {
  return createSessionClient(server.baseUrl, tokens).requestJson('GET', '/v1/me');
}

test('lists the members with their roles, earliest first', async () => {
  const member = await signUpTeammate(admin, { displayName: 'Crew tester' });

  const { members } = await getTeam(member);

  expect(members).toEqual([
    { userId: admin.user.id, displayName: admin.user.displayName, email: admin.email, role: 'admin' },
    { userId: member.user.id, displayName: 'Crew tester', email: member.email, role: 'member' },
  ]);
});

test('an admin renames the team', async () => {
  await admin.requestJson('PATCH', '/v1/team', { name: ' Hill Country Outdoor ' });

  expect((await getTeam(admin)).name).toBe('Hill Country Outdoor');
});

test('a promoted member can demote the first admin', async () => {
  const member = await signUpTeammate(admin);

  await requestRole(admin, member, 'admin');
  await requestRole(member, admin, 'member');

  expect(await listRoles(admin)).toEqual(['member', 'admin']);
});

test.each<[HttpMethod, string]>([
  ['PATCH', '/v1/team'],
  ['PATCH', '/v1/team/members/:id'],
  ['DELETE', '/v1/team/members/:id'],
  ['POST', '/v1/team/invitations'],
  ['POST', '/v1/team/invitations/:id/resend'],
  ['DELETE', '/v1/team/invitations/:id'],
])('%s %s requires an admin', async (method, path) => {
  const member = await signUpTeammate(admin);

  const response = await member.request(method, path.replace(':id', admin.user.id));

  expectApiError(response, 403, { code: 'adminRequired' });
});

test('a member leaves the team and keeps the personal one', async () => {
  const member = await signUpTeammate(admin);
  const [, personalTeam] = member.user.teams;

  await removeMember(member, member.user.id);

  expect((await getDefaultMe(member)).user.teams).toEqual([personalTeam]);
});

test('the last admin cannot become a member', async () => {
  await signUpTeammate(admin);

  expectApiError(await requestRole(admin, admin, 'member'), 422, { code: 'lastAdmin' });
});

test('the last admin cannot leave', async () => {
  await signUpTeammate(admin);

  expectApiError(await admin.request('DELETE', getMemberPath(admin)), 422, { code: 'lastAdmin' });
});

test('two admins who demote each other at once leave one admin', async () => {
  const secondAdmin = await signUpTeammate(admin, { role: 'admin' });

  await Promise.all([requestRole(admin, secondAdmin, 'member'), requestRole(secondAdmin, admin, 'member')]);

  expect((await listRoles(admin)).sort()).toEqual(['admin', 'member']);
});

test('of two admins who leave at once, one stays', async () => {
  const secondAdmin = await signUpTeammate(admin, { role: 'admin' });
  const member = await signUpTeammate(admin);

  await Promise.all([admin, secondAdmin].map(user => user.request('DELETE', getMemberPath(user))));

  expect(await listRoles(member)).toEqual(['admin', 'member']);
});

test('a user who is removed from their only team gets a new one', async () => {
  const secondAdmin = await signUpTeammate(admin, { role: 'admin' });

  await removeMember(secondAdmin, admin.user.id);

  expect(await getDefaultMe(admin)).toMatchObject({
    user: { role: 'admin' },
    team: { accountType: 'contractor', memberIds: [admin.user.id] },
  });
});

test('a user who is removed from both of their teams at once gets exactly one new team', async () => {
  const secondAdmin = await signUpTeammate(admin, { role: 'admin' });
  const otherAdmin = await signUpUser(server.baseUrl);
  await acceptInvitation(admin, (await sendInvitation(otherAdmin, admin.email)).id);

  await Promise.all([secondAdmin, otherAdmin].map(caller => removeMember(caller, admin.user.id)));

  expect((await getDefaultMe(admin)).user.teams).toHaveLength(1);
});

test("a removed member's lock does not return when the member does", async () => {
  const member = await signUpTeammate(admin);
  const lockPath = `/v1/designs/${(await createDesign(admin)).id}/lock`;
  await member.requestJson('PUT', lockPath);

  await removeMember(admin, member.user.id);
  await acceptInvitation(
    createSessionClient(server.baseUrl, member.tokens),
    (await sendInvitation(admin, member.email)).id,
  );

  expect((await admin.request('PUT', lockPath)).status).toBe(200);
});

test.each([
  ['removing', (formerAdmin: ApiUser) => removeMember(admin, formerAdmin.user.id)],
  ['demoting', (formerAdmin: ApiUser) => requestRole(admin, formerAdmin, 'member')],
])('%s an admin revokes only the invitations that they sent', async (_action, endAdminRole) => {
  const formerAdmin = await signUpTeammate(admin, { role: 'admin' });
  await sendInvitation(formerAdmin, 'revoked@example.com', 'admin');
  await sendInvitation(admin, 'kept@example.com');

  await endAdminRole(formerAdmin);

  expect((await getTeam(admin)).invitations).toMatchObject([{ email: 'kept@example.com' }]);
});
