import type { Me } from '@patiowright/core';
import {
  createSessionClient,
  signUpTeammate,
  signUpUser,
  type ApiResponse,
  type ApiUser,
  type HttpMethod,
} from '../../../dev/apiClient';
import { deleteMembership } from '../support/memberships';
import { expectApiError } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

async function signUpMemberOfTwoTeams(): Promise<{ member: ApiUser; personalTeamId: string }> {
  const member = await signUpTeammate(await signUpUser(server.baseUrl));
  const [, personalTeam] = member.user.teams;
  return { member, personalTeamId: personalTeam.id };
}

function requestMe({ tokens }: ApiUser, teamId?: string): Promise<ApiResponse<Me>> {
  return createSessionClient(server.baseUrl, tokens, teamId).request('GET', '/v1/me');
}

test("X-Team-Id selects one of the user's teams, with the role in that team", async () => {
  const { member, personalTeamId } = await signUpMemberOfTwoTeams();

  const response = await requestMe(member, personalTeamId);

  expect(response.body).toMatchObject({ team: { id: personalTeamId }, user: { role: 'admin' } });
});

test('X-Team-Id of a team that the user is not in is not found', async () => {
  const user = await signUpUser(server.baseUrl);
  const otherUser = await signUpUser(server.baseUrl);

  const response = await requestMe(user, otherUser.team.id);

  expectApiError(response, 404, { code: 'teamNotFound' });
});

test('a malformed X-Team-Id is rejected', async () => {
  const user = await signUpUser(server.baseUrl);

  const response = await requestMe(user, 'not-a-uuid');

  expectApiError(response, 400, { code: 'invalidRequest' });
});

test('switching teams changes the team of requests that name none', async () => {
  const { member, personalTeamId } = await signUpMemberOfTwoTeams();

  await member.requestJson('PATCH', '/v1/me', { teamId: personalTeamId });

  expect((await requestMe(member)).body).toMatchObject({
    team: { id: personalTeamId },
    user: { teamId: personalTeamId },
  });
});

test('a removed member loses access on the next request', async () => {
  const { member } = await signUpMemberOfTwoTeams();

  await deleteMembership(server, member);

  expectApiError(await member.request('GET', '/v1/designs'), 404, { code: 'teamNotFound' });
});

test('a removed member falls back to the personal team', async () => {
  const { member, personalTeamId } = await signUpMemberOfTwoTeams();

  await deleteMembership(server, member);

  expect((await requestMe(member)).body.team.id).toBe(personalTeamId);
});

test.each<[HttpMethod, string, object?]>([
  ['PATCH', '/v1/me', { accountType: 'homeowner' }],
  ['PUT', '/v1/team/quote-defaults', { markupPct: 10, taxPct: 8, depositPct: 50 }],
  ['PUT', '/v1/team/company-profile', { name: 'Another name' }],
  ['PUT', '/v1/team/company-profile/logo', {}],
  ['DELETE', '/v1/team/company-profile/logo', {}],
])('%s %s changes the team only for an admin', async (method, path, body) => {
  const { member } = await signUpMemberOfTwoTeams();

  const response = await member.request(method, path, body);

  expectApiError(response, 403, { code: 'adminRequired' });
});
