import type { Page } from '@playwright/test';
import { sendInvitation, signUpTeammate } from '../../apiClient';
import { openAccountTab, signUpTeamAdmin } from '../../browser/account';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode } from '../../browser/network';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { captureRequestStates } from '../captureRequestStates';
import { createLongEmail, LONG_NAME } from '../longName';

async function openTeam(page: Page): Promise<void> {
  await openAccountTab(page);
  await getButton(page, /^Team/).tap();
}

test('team of an admin', async ({ page, serverUrl, openApp }) => {
  const admin = await signUpTeamAdmin(serverUrl);
  await openApp(admin);
  await openTeam(page);
  await expect(page.getByText('Bring your crew')).toBeVisible();
  await captureScreen(page, 'team-empty');

  await signUpTeammate(admin, { displayName: 'Sales tester', role: 'admin' });
  const member = await signUpTeammate(admin, { displayName: 'Crew tester' });
  await getButton(page, 'Invite a teammate').tap();
  await captureScreenVariants(page, 'team-invite');
  await page.getByLabel('Email').fill(member.email);
  await getButton(page, 'Send invitation').tap();
  await expect(page.getByText('This person is already on the team.')).toBeVisible();
  await captureScreen(page, 'team-invite-error');
  await page.getByLabel('Email').fill('estimator@example.com');
  await getButton(page, 'Send invitation').tap();
  await page.getByText('Invitation sent').tap();
  await captureScreenVariants(page, 'team-content');
  await captureLandscape(page, 'team-content');

  await getButton(page, /^Rename team/).tap();
  await captureScreenVariants(page, 'team-rename');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Options for estimator@example.com').tap();
  await captureScreenVariants(page, 'team-invitation-menu');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Options for Crew tester').tap();
  await captureScreenVariants(page, 'team-member-menu');
  await getButton(page, 'Remove from team').tap();
  await captureScreenVariants(page, 'team-remove-member');
});

test('team of a member', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpTeammate(await signUpTeamAdmin(serverUrl), { displayName: 'Crew tester' }));
  await openTeam(page);
  await expect(getButton(page, 'Leave team')).toBeVisible();
  await captureScreen(page, 'team-read-only');
  await getButton(page, 'Leave team').tap();
  await captureScreenVariants(page, 'team-leave');
  await setAirplaneMode(page, true);
  await getButton(page, 'Leave').tap();
  await expect(page.getByText('Check your connection')).toBeVisible();
  await captureScreen(page, 'team-leave-offline');
});

test('team with long names', async ({ page, serverUrl, openApp }) => {
  const admin = await signUpTeamAdmin(serverUrl, LONG_NAME);
  await signUpTeammate(admin, { displayName: LONG_NAME, email: createLongEmail(), role: 'admin' });
  const invitation = await sendInvitation(admin, createLongEmail());
  await openApp(admin);
  await openTeam(page);
  await expect(getButton(page, 'Leave team')).toBeVisible();
  await captureScreen(page, 'team-long-names');

  await getButton(page, /^Rename team/).tap();
  await captureScreen(page, 'team-rename-long-names');
  await getButton(page, 'Close').tap();
  await getButton(page, `Options for ${invitation.email}`).tap();
  await captureScreen(page, 'team-invitation-menu-long-names');
  await getButton(page, 'Close').tap();
  await getButton(page, /^Options for Lakeview/).tap();
  await captureScreen(page, 'team-member-menu-long-names');
  await getButton(page, 'Remove from team').tap();
  await captureScreen(page, 'team-remove-member-long-names');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Leave team').tap();
  await captureScreen(page, 'team-leave-long-names');
});

test('team that does not load', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpTeamAdmin(serverUrl));
  await openAccountTab(page);
  await captureRequestStates(page, 'team', { control: getButton(page, /^Team/), urlPattern: '**/v1/team' });
});
