import { INVITATION_LIFETIME_DAYS, type ReceivedInvitation, type SentInvitation } from '@patiowright/core';
import { eq } from 'drizzle-orm';
import {
  acceptInvitation,
  createUniqueEmail,
  getTeam,
  sendInvitation,
  signInUser,
  signUpTeammate,
  signUpUser,
  type ApiResponse,
  type ApiUser,
} from '../../../dev/apiClient';
import { runInTransaction } from '../../src/db/transaction';
import { deleteExpiredInvitations } from '../../src/invitations/invitations';
import { invitations } from '../../src/invitations/schema';
import { lockTeamRow } from '../../src/teams/teams';
import { waitForBlockedQuery } from '../support/databaseLocks';
import { countByStatus, expectApiError, fetchPages, sendConcurrently } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });
let admin: ApiUser;
let recipient: ApiUser;

beforeEach(async () => {
  admin = await signUpUser(server.baseUrl, { displayName: 'Admin tester' });
  recipient = await signUpUser(server.baseUrl);
});

async function listReceivedInvitations(user: ApiUser): Promise<ReceivedInvitation[]> {
  return (await fetchPages<ReceivedInvitation>(user, '/v1/me/invitations')).flat();
}

function requestInvitation(email: string): Promise<ApiResponse<unknown>> {
  return admin.request('POST', '/v1/team/invitations', { email, role: 'member' });
}

function requestAcceptance(user: ApiUser, invitation: SentInvitation): Promise<ApiResponse<unknown>> {
  return user.request('POST', `/v1/me/invitations/${invitation.id}/accept`);
}

async function advanceDays(days: number): Promise<void> {
  server.clock.advanceTime({ days });
  admin = await signInUser(server.baseUrl, admin.email);
  recipient = await signInUser(server.baseUrl, recipient.email);
}

test('an invitation is emailed with the names of the inviter and the team', async () => {
  const { email } = await sendInvitation(admin, createUniqueEmail());

  await server.runJobs();

  expect(server.fakes.mailer.listEmails(email)).toMatchObject([
    { subject: expect.stringContaining('Admin tester'), text: expect.stringContaining(`join “${admin.team.name}”`) },
  ]);
});

test.each([
  ['App Store', 'https://app-store.example/patiowright'],
  ['Google Play', 'https://google-play.example/patiowright'],
])('the invitation email links to the app in %s', async (storeName, listingUrl) => {
  const { email } = await sendInvitation(admin, createUniqueEmail());

  await server.runJobs();

  expect(server.fakes.mailer.listEmails(email)[0].text).toContain(`${storeName}: ${listingUrl}`);
});

test('an invitation to SAM@example.com is accepted by sam@example.com', async () => {
  await sendInvitation(admin, 'SAM@example.com');
  const invitee = await signUpUser(server.baseUrl, { email: 'sam@example.com' });

  const [invitation] = await listReceivedInvitations(invitee);
  await acceptInvitation(invitee, invitation.id);

  expect(await getTeam(admin)).toMatchObject({ members: [{}, { email: 'sam@example.com' }], invitations: [] });
});

test('the recipient sees the team, the inviter and the role', async () => {
  const { id } = await sendInvitation(admin, recipient.email, 'admin');

  expect(await listReceivedInvitations(recipient)).toEqual([
    { id, teamId: admin.team.id, teamName: admin.team.name, inviterName: 'Admin tester', role: 'admin' },
  ]);
});

test('declining removes the invitation and adds no member', async () => {
  const invitation = await sendInvitation(admin, recipient.email);

  await recipient.requestJson('DELETE', `/v1/me/invitations/${invitation.id}`);

  expect(await getTeam(admin)).toMatchObject({ members: [{ email: admin.email }], invitations: [] });
});

test('a revoked invitation cannot be accepted', async () => {
  const invitation = await sendInvitation(admin, recipient.email);

  await admin.requestJson('DELETE', `/v1/team/invitations/${invitation.id}`);

  expectApiError(await requestAcceptance(recipient, invitation), 404, { code: 'notFound' });
});

test('of a concurrent acceptance and revocation, only one succeeds', async () => {
  const invitation = await sendInvitation(admin, recipient.email);

  const responses = await Promise.all([
    requestAcceptance(recipient, invitation),
    admin.request('DELETE', `/v1/team/invitations/${invitation.id}`),
  ]);

  expect(countByStatus(responses)).toEqual({ 204: 1, 404: 1 });
});

test('an acceptance that overlaps a change of the role grants the new role', async () => {
  const invitation = await sendInvitation(admin, recipient.email, 'admin');

  const { acceptance } = await runInTransaction(server.context, async transaction => {
    await lockTeamRow(transaction, admin.team.id);
    await transaction.database.update(invitations).set({ role: 'member' }).where(eq(invitations.id, invitation.id));
    const blockedRequest = requestAcceptance(recipient, invitation);
    await waitForBlockedQuery(server);
    return { acceptance: blockedRequest };
  });
  await acceptance;

  expect((await getTeam(admin)).members).toMatchObject([{ role: 'admin' }, { role: 'member' }]);
});

test('inviting an address again updates its one invitation', async () => {
  await sendInvitation(admin, recipient.email, 'member');

  await sendInvitation(admin, recipient.email.toUpperCase(), 'admin');

  expect((await getTeam(admin)).invitations).toMatchObject([{ email: recipient.email, role: 'admin' }]);
});

test('a member cannot be invited', async () => {
  const member = await signUpTeammate(admin);

  expectApiError(await requestInvitation(member.email.toUpperCase()), 422, { code: 'alreadyMember' });
});

test('an expired invitation cannot be accepted', async () => {
  const invitation = await sendInvitation(admin, recipient.email);

  await advanceDays(INVITATION_LIFETIME_DAYS + 1);

  expectApiError(await requestAcceptance(recipient, invitation), 404, { code: 'notFound' });
});

test('resending extends the invitation', async () => {
  const invitation = await sendInvitation(admin, recipient.email);
  await advanceDays(INVITATION_LIFETIME_DAYS - 1);

  await admin.requestJson('POST', `/v1/team/invitations/${invitation.id}/resend`);
  await advanceDays(2);

  expect((await requestAcceptance(recipient, invitation)).status).toBe(204);
});

test('the clean-up deletes only expired invitations', async () => {
  await sendInvitation(admin, createUniqueEmail());
  await advanceDays(INVITATION_LIFETIME_DAYS + 1);
  await sendInvitation(admin, recipient.email);

  await deleteExpiredInvitations(server.context);

  const rows = await server.context.database.select().from(invitations).where(eq(invitations.teamId, admin.team.id));
  expect(rows).toMatchObject([{ email: recipient.email }]);
});

test('a team emails one address at most 5 times a day', async () => {
  const responses = await sendConcurrently(6, () => requestInvitation(recipient.email));

  expect(countByStatus(responses)).toEqual({ 201: 5, 429: 1 });
});

test('a user sends at most 50 invitations a day', async () => {
  const responses = await sendConcurrently(51, () => requestInvitation(createUniqueEmail()));

  expect(countByStatus(responses)).toEqual({ 201: 50, 429: 1 });
});
