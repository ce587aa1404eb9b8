import type { Me } from '@patiowright/core';
import { createDesign, createUniqueEmail, signInUser, signUpTeammate, signUpUser } from '../../dev/apiClient';
import { expectApiError } from './support/responses';
import { setUpTestServer } from './support/setUpServer';

const server = setUpTestServer();

test('the first sign-in creates a personal team on Free, with the sign-up step still open', async () => {
  const { user, team } = await signInUser(server.baseUrl, createUniqueEmail());

  expect(user).toMatchObject({ displayName: null, role: 'admin', teamId: team.id, hasAiConsent: false });
  expect(team).toMatchObject({ accountType: null, plan: 'free', planRenewsAt: null, memberIds: [user.id] });
});

test('the sign-up step stores the name and the account type', async () => {
  const user = await signInUser(server.baseUrl, createUniqueEmail());

  const me = await user.requestJson('PATCH', '/v1/me', { displayName: ' Pro tester ', accountType: 'homeowner' });

  expect(me).toMatchObject({ user: { displayName: 'Pro tester' }, team: { accountType: 'homeowner' } });
});

test("a personal team's name follows its owner's name", async () => {
  const user = await signUpUser(server.baseUrl, { displayName: 'Free tester' });

  const { team } = await user.requestJson<Me>('PATCH', '/v1/me', { displayName: 'Pro tester' });

  expect(team.name).toBe('Pro tester’s team');
});

test("a team that has a company name keeps it when its admin's name changes", async () => {
  const user = await signUpUser(server.baseUrl);
  await user.requestJson('PUT', '/v1/team/company-profile', { name: 'Stone & Ember' });

  const { team } = await user.requestJson<Me>('PATCH', '/v1/me', { displayName: 'Pro tester' });

  expect(team.name).toBe('Stone & Ember');
});

test("a member can submit the profile form with the team's account type unchanged", async () => {
  const member = await signUpTeammate(await signUpUser(server.baseUrl, { accountType: 'contractor' }));

  const response = await member.request('PATCH', '/v1/me', { displayName: 'Crew tester', accountType: 'contractor' });

  expect(response.status).toBe(200);
});

test('a blank name is rejected with a message for the field', async () => {
  const user = await signUpUser(server.baseUrl);

  const response = await user.request('PATCH', '/v1/me', { displayName: '  ' });

  expectApiError(response, 400, { fieldErrors: [{ path: 'displayName', message: 'Enter your name.' }] });
});

test.each([true, false])('AI consent can be changed to %s', async hasAiConsent => {
  const user = await signUpUser(server.baseUrl);
  await user.requestJson('PATCH', '/v1/me', { hasAiConsent: !hasAiConsent });

  const me = await user.requestJson<Me>('PATCH', '/v1/me', { hasAiConsent });

  expect(me.user.hasAiConsent).toBe(hasAiConsent);
});

test('the team reports its design count', async () => {
  const user = await signUpUser(server.baseUrl);
  await createDesign(user);

  const { team } = await user.requestJson<Me>('GET', '/v1/me');

  expect(team.designCount).toBe(1);
});
