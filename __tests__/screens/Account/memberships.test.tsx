import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createDesign,
  getTeam,
  removeMember,
  sendInvitation,
  signUpTeammate,
  type ApiUser,
} from '../../../dev/apiClient';
import { openAccountTab, switchTeam } from '../../support/account';
import { pressButton } from '../../support/interactions';
import { failRequests } from '../../support/network';
import { changeAppState, renderApp, restartApp, setAirplaneMode } from '../../support/phone';
import { chooseDesignAction, findDesignCard, listDesigns } from '../../support/saving';
import { createUser } from '../../support/server';

const PERSONAL_TEAM_NAME = 'Crew tester’s team';

let admin: ApiUser;

beforeEach(async () => {
  admin = await createUser({ displayName: 'Admin tester' });
  await createDesign(admin, { name: 'Shared design' });
});

const createMember = () => signUpTeammate(admin, { displayName: 'Crew tester' });
const findEmptyHome = () => screen.findByText(/No designs yet/);

async function renderInvitedHomeowner() {
  const user = await createUser({ displayName: 'Crew tester', accountType: 'homeowner' });
  const invitation = await sendInvitation(admin, user.email);
  const phone = await renderApp(user);
  await screen.findByText('Invited by Admin tester');
  return { invitation, phone };
}

async function renderRemovedMember() {
  const member = await createMember();
  const phone = await renderApp(member);
  await findDesignCard('Shared design');
  await changeAppState('background');
  await act(() => removeMember(admin, member.user.id));
  await changeAppState('active');
  return phone;
}

describe('an invitation', () => {
  test('to the address in another letter case opens at launch', async () => {
    const user = await createUser();
    await sendInvitation(admin, user.email.toUpperCase());

    await renderApp(user);

    expect(await screen.findByText('Invited by Admin tester')).toBeOnTheScreen();
  });

  test("that is accepted shows the team's designs", async () => {
    await renderInvitedHomeowner();

    await pressButton('Join team');

    expect(await findDesignCard('Shared design')).toBeOnTheScreen();
  });

  test('leaves a homeowner who accepts it a way back to the personal team', async () => {
    await renderInvitedHomeowner();
    await pressButton('Join team');
    await findDesignCard('Shared design');

    await switchTeam(PERSONAL_TEAM_NAME);

    expect(await findEmptyHome()).toBeOnTheScreen();
  });

  test('that was closed can be declined in Account', async () => {
    await renderInvitedHomeowner();
    await pressButton('Close');
    await openAccountTab();

    await pressButton('View');
    await pressButton('Decline');

    await waitFor(() => expect(screen.queryByText(/You’re invited/)).not.toBeOnTheScreen());
    expect(await getTeam(admin)).toMatchObject({ members: [{ email: admin.email }], invitations: [] });
  });

  test('that was revoked in the meantime says so', async () => {
    const { invitation } = await renderInvitedHomeowner();
    await act(() => admin.requestJson('DELETE', `/v1/team/invitations/${invitation.id}`));

    await pressButton('Join team');

    expect(await screen.findByText('This invitation is no longer open.')).toBeOnTheScreen();
  });

  test('stays open when it cannot be accepted offline', async () => {
    const { phone } = await renderInvitedHomeowner();
    await setAirplaneMode(phone, true);

    await pressButton('Join team');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join team' })).toBeOnTheScreen();
  });
});

describe('switching teams offline', () => {
  test('opens a team that the phone has loaded before', async () => {
    const phone = await renderApp(await createMember());
    await findDesignCard('Shared design');
    await switchTeam(PERSONAL_TEAM_NAME);
    await findEmptyHome();
    await setAirplaneMode(phone, true);

    await switchTeam(admin.team.name);

    expect(await findDesignCard('Shared design')).toBeOnTheScreen();
  });

  test('refuses a team that the phone has never loaded', async () => {
    const phone = await renderApp(await createMember());
    await setAirplaneMode(phone, true);

    await switchTeam(PERSONAL_TEAM_NAME);

    expect(await screen.findByText(/^You need a connection to open this team/)).toBeOnTheScreen();
  });
});

test('stays in the current team when the server cannot open one that the phone has never loaded', async () => {
  const phone = await renderApp(await createMember());
  await findDesignCard('Shared design');
  failRequests(phone);

  await switchTeam(PERSONAL_TEAM_NAME);

  await screen.findByText(/^We ran into a problem/);
  expect(screen.getByText(`Working in ${admin.team.name}`)).toBeOnTheScreen();
});

describe('a removed member', () => {
  test('is switched to the personal team, with an explanation', async () => {
    await renderRemovedMember();

    expect(
      await screen.findByText(/no longer a member of “Admin tester’s team”.* now working in “Crew tester’s team”/),
    ).toBeOnTheScreen();
  });

  test('keeps unsynced work, which syncs after a new invitation is accepted', async () => {
    const member = await createMember();
    const phone = await renderApp(member);
    await findDesignCard('Shared design');
    await setAirplaneMode(phone, true);
    await chooseDesignAction('Shared design', 'Duplicate');
    await act(() => removeMember(admin, member.user.id));
    await setAirplaneMode(phone, false);
    await screen.findByText(/Your unsynced changes stay on this device/);
    await pressButton('OK');

    await act(() => sendInvitation(admin, member.email));
    await restartApp(phone);
    await pressButton('Join team');

    await waitFor(async () => expect(await listDesigns(admin)).toHaveLength(2));
  });

  test('sees a pending invitation after the explanation', async () => {
    const member = await createMember();
    await renderApp(member);
    await findDesignCard('Shared design');
    await changeAppState('background');
    await act(() => removeMember(admin, member.user.id));
    await act(() => sendInvitation(admin, member.email));
    await changeAppState('active');

    await pressButton('OK');

    expect(await screen.findByRole('button', { name: 'Join team' })).toBeOnTheScreen();
  });

  test('sees the explanation only once', async () => {
    const phone = await renderRemovedMember();
    await pressButton('OK');

    await restartApp(phone);

    expect(await findEmptyHome()).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'OK' })).not.toBeOnTheScreen();
  });
});
