import { createDesign, removeMember, sendInvitation, signUpTeammate, signUpUser } from '../../apiClient';
import { openAccountTab, signUpTeamAdmin } from '../../browser/account';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode } from '../../browser/network';
import { captureScreen, captureScreenVariants } from '../capture';

test('account of a contractor in two teams', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpTeammate(await signUpTeamAdmin(serverUrl), { displayName: 'Pro tester', role: 'admin' }));
  await openAccountTab(page);
  await captureScreenVariants(page, 'account-content');

  await getButton(page, /^Edit name/).tap();
  await captureScreen(page, 'account-edit-name');
  await getButton(page, 'Close').tap();
  await getButton(page, /^Switch team/).tap();
  await captureScreenVariants(page, 'account-switch-team');
  await getButton(page, 'Close').tap();
  await getButton(page, /^Account type/).tap();
  await captureScreen(page, 'account-type');
  await getButton(page, 'Close').tap();

  await page.getByText(/^Patiowright \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-scrolled');
  await getButton(page, 'Delete account').tap();
  await captureScreenVariants(page, 'account-delete');
  await setAirplaneMode(page, true);
  await getButton(page, 'Delete my account').tap();
  await captureScreen(page, 'account-delete-offline');
});

test('account of an invited homeowner with unsynced work', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { displayName: 'Free tester', accountType: 'homeowner' });
  await createDesign(user, { name: 'Poolside bar' });
  await sendInvitation(await signUpTeamAdmin(serverUrl), user.email);
  await openApp(user);
  await expect(getButton(page, 'Join team')).toBeVisible();
  await captureScreenVariants(page, 'account-invitation');
  await getButton(page, 'Close').tap();

  await setAirplaneMode(page, true);
  await getButton(page, 'Options for Poolside bar').tap();
  await getButton(page, 'Duplicate').tap();
  await page.getByText('Design duplicated').tap();
  await openAccountTab(page);
  await captureScreen(page, 'account-offline');
  await getButton(page, 'Sign out').tap();
  await captureScreen(page, 'account-sign-out-unsynced');
});

test('a removed member', async ({ page, serverUrl, openApp }) => {
  const admin = await signUpTeamAdmin(serverUrl);
  const member = await signUpTeammate(admin, { displayName: 'Crew tester' });
  await openApp(member);
  await openAccountTab(page);
  await removeMember(admin, member.user.id);
  await getButton(page, /^Team/).tap();
  await expect(getButton(page, 'OK')).toBeVisible();
  await captureScreen(page, 'account-removed-from-team');
});

test('a crash', async ({ page, serverUrl, openApp }) => {
  await page.route('**/v1/me', route => route.fulfill({ json: { team: {} } }));
  await openApp(await signUpUser(serverUrl));
  await expect(getButton(page, 'Restart')).toBeVisible();
  await captureScreenVariants(page, 'crash');
});
