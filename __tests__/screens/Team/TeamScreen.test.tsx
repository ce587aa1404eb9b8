import { screen, waitFor } from '@testing-library/react-native';
import { createUniqueEmail, readInbox, sendInvitation, signUpTeammate, type ApiUser } from '../../../dev/apiClient';
import { openAccountTab, openTeam, renderAccount } from '../../support/account';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { failRequests, restoreNetwork } from '../../support/network';
import { restartApp, setAirplaneMode } from '../../support/phone';
import { createUser, SERVER_URL } from '../../support/server';

let admin: ApiUser;

beforeEach(async () => {
  admin = await createUser();
});

const createMember = () => signUpTeammate(admin, { displayName: 'Crew tester' });

async function renderTeam(user: ApiUser) {
  const phone = await renderAccount(user);
  await openTeam();
  return phone;
}

async function inviteTeammate(email: string, roleLabel = 'Member') {
  await pressButton('Invite a teammate');
  await fillField('Email', email);
  await pressControl('radio', roleLabel);
  await pressButton('Send invitation');
}

test('lists a new invitation with its role', async () => {
  await renderTeam(admin);

  await inviteTeammate('Estimator@example.com', 'Admin');

  expect(await screen.findByText('estimator@example.com')).toBeOnTheScreen();
  expect(screen.getByText(/^Admin · Expires/)).toBeOnTheScreen();
});

test('refuses an invalid address at the field', async () => {
  await renderTeam(admin);

  await inviteTeammate('estimator');

  expect(await screen.findByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
});

test("refuses a member's address at the field", async () => {
  await renderTeam(admin);

  await inviteTeammate(admin.email);

  expect(await screen.findByText('This person is already on the team.')).toBeOnTheScreen();
});

test('resends an invitation', async () => {
  const { email } = await sendInvitation(admin, createUniqueEmail());
  await renderTeam(admin);

  await pressButton(`Options for ${email}`);
  await pressButton('Resend invitation');

  await waitFor(async () => expect(await readInbox(SERVER_URL, email)).toHaveLength(2));
});

test('revokes an invitation', async () => {
  const { email } = await sendInvitation(admin, createUniqueEmail());
  await renderTeam(admin);

  await pressButton(`Options for ${email}`);
  await pressButton('Revoke invitation');

  expect(await screen.findByText('Bring your crew')).toBeOnTheScreen();
});

test('renames the team', async () => {
  await renderTeam(admin);

  await pressButton(/^Rename team/);
  await fillField('Team name', 'Hill Country Outdoor');
  await pressButton('Save');

  expect(await screen.findByText('Hill Country Outdoor')).toBeOnTheScreen();
});

test('promotes a member', async () => {
  await createMember();
  await renderTeam(admin);

  await pressButton('Options for Crew tester');
  await pressButton('Make admin');

  await waitFor(() => expect(screen.queryByRole('heading', { name: 'Members' })).not.toBeOnTheScreen());
  expect(screen.getByText('Crew tester')).toBeOnTheScreen();
});

test('an admin who becomes a member loses the controls', async () => {
  await renderTeam(await signUpTeammate(admin, { displayName: 'Sales tester', role: 'admin' }));

  await pressButton('Options for Sales tester');
  await pressButton('Make member');

  await screen.findByRole('heading', { name: 'Members' });
  expect(screen.queryByRole('button', { name: /^(Invite|Rename|Options)/ })).not.toBeOnTheScreen();
});

test('removes a member after a confirmation', async () => {
  await createMember();
  await renderTeam(admin);

  await pressButton('Options for Crew tester');
  await pressButton('Remove from team');
  await pressButton('Remove');

  expect(await screen.findByText('1 member · Free')).toBeOnTheScreen();
});

test('a member who leaves is switched to the personal team', async () => {
  await renderTeam(await createMember());

  await pressButton('Leave team');
  await pressButton('Leave');

  expect(await screen.findByText(/now working in “Crew tester’s team”/)).toBeOnTheScreen();
});

test('the last admin is told to name another before leaving', async () => {
  await createMember();
  await renderTeam(admin);

  await pressButton('Leave team');

  expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
});

test('shows the members after a restart without a connection', async () => {
  await createMember();
  const phone = await renderTeam(admin);
  await setAirplaneMode(phone, true);

  await restartApp(phone);
  await openAccountTab();
  await openTeam();

  expect(screen.getByText('Crew tester')).toBeOnTheScreen();
});

test('loads the team on Retry after a server error', async () => {
  const phone = await renderAccount(admin);
  failRequests(phone);
  await pressButton('Team');
  await screen.findByRole('button', { name: 'Retry' });

  restoreNetwork(phone);
  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Admins' })).toBeOnTheScreen();
});
