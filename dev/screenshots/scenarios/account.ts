import { createDesign, removeMember, sendInvitation, signUpTeammate, signUpUser } from '../../apiClient';
import { openAccountTab, signUpTeamAdmin } from '../../browser/account';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode } from '../../browser/network';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { createLongEmail, LONG_NAME } from '../longName';

const SHEETS_WITH_NAMES = [
  [/^Edit name/, 'edit-name'],
  [/^Switch team/, 'switch-team'],
  ['Delete account', 'delete'],
] as const;

test('account of a contractor in two teams', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpTeammate(await signUpTeamAdmin(serverUrl), { displayName: 'Pro tester', role: 'admin' }));
  await openAccountTab(page);
  await captureScreenVariants(page, 'account-content');
  await captureLandscape(page, 'account-content');

  await getButton(page, /^Edit name/).tap();
  await captureScreenVariants(page, 'account-edit-name');
  await page.getByRole('textbox', { name: 'Your name' }).clear();
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await captureScreen(page, 'account-edit-name-error');
  await getButton(page, 'Close').tap();
  await captureScreenVariants(page, 'account-discard-changes');
  await getButton(page, 'Discard').tap();
  await getButton(page, /^Switch team/).tap();
  await captureScreenVariants(page, 'account-switch-team');
  await getButton(page, 'Close').tap();
  await getButton(page, /^Account type/).tap();
  await captureScreenVariants(page, 'account-type');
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
  await setAirplaneMode(page, true);
  await getButton(page, 'Join team').tap();
  await expect(page.getByText('Check your connection')).toBeVisible();
  await captureScreen(page, 'account-invitation-offline');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Options for Poolside bar').tap();
  await getButton(page, 'Duplicate').tap();
  await page.getByText('Design duplicated').tap();
  await openAccountTab(page);
  await captureScreen(page, 'account-offline');
  await getButton(page, 'Sign out').tap();
  await captureScreenVariants(page, 'account-sign-out-unsynced');
});

test('account with long names', async ({ page, serverUrl, openApp }) => {
  const admin = await signUpTeamAdmin(serverUrl, LONG_NAME);
  const user = await signUpTeammate(admin, { displayName: LONG_NAME, email: createLongEmail() });
  await sendInvitation(await signUpUser(serverUrl, { displayName: LONG_NAME }), user.email);
  await openApp(user);
  await expect(getButton(page, 'Join team')).toBeVisible();
  await captureScreen(page, 'account-invitation-long-names');
  await getButton(page, 'Close').tap();
  await openAccountTab(page);
  await captureScreen(page, 'account-long-names');
  for (const [buttonName, sheetName] of SHEETS_WITH_NAMES) {
    await getButton(page, buttonName).tap();
    await captureScreen(page, `account-${sheetName}-long-names`);
    await getButton(page, 'Close').tap();
  }

  await removeMember(admin, user.user.id);
  await getButton(page, /^Team/).tap();
  await expect(getButton(page, 'OK')).toBeVisible();
  await captureScreen(page, 'account-removed-from-team-long-names');
});

test('a removed member', async ({ page, serverUrl, openApp }) => {
  const admin = await signUpTeamAdmin(serverUrl);
  const member = await signUpTeammate(admin, { displayName: 'Crew tester' });
  await openApp(member);
  await openAccountTab(page);
  await removeMember(admin, member.user.id);
  await getButton(page, /^Team/).tap();
  await expect(getButton(page, 'OK')).toBeVisible();
  await captureScreenVariants(page, 'account-removed-from-team');
});
