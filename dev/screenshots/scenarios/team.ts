import { MAX_NAME_LENGTH } from '@patiowright/core';
import type { Page } from '@playwright/test';
import { createUniqueEmail, signUpTeammate } from '../../apiClient';
import { openAccountTab, signUpTeamAdmin } from '../../browser/account';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { captureScreen, captureScreenVariants } from '../capture';

const LONG_NAME = ''.padEnd(MAX_NAME_LENGTH, 'Hill Country Outdoor Kitchens and Masonry ');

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

  await getButton(page, 'Options for estimator@example.com').tap();
  await captureScreen(page, 'team-invitation-menu');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Options for Crew tester').tap();
  await captureScreen(page, 'team-member-menu');
  await getButton(page, 'Remove from team').tap();
  await captureScreen(page, 'team-remove-member');
});

test('team of a member, with long names', async ({ page, serverUrl, openApp }) => {
  const email = `purchasing.and.scheduling.${createUniqueEmail()}`;
  await openApp(await signUpTeammate(await signUpTeamAdmin(serverUrl, LONG_NAME), { displayName: LONG_NAME, email }));
  await openAccountTab(page);
  await captureScreen(page, 'account-long-names');
  await openTeam(page);
  await expect(getButton(page, 'Leave team')).toBeVisible();
  await captureScreen(page, 'team-read-only-long-names');
  await getButton(page, 'Leave team').tap();
  await captureScreen(page, 'team-leave');
});

test('team that does not load', async ({ page, serverUrl, openApp }) => {
  const failRequests = await stallRequests(page, '**/v1/team');
  await openApp(await signUpTeamAdmin(serverUrl));
  await openTeam(page);
  await captureScreen(page, 'team-loading');
  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'team-error');
  await setAirplaneMode(page, true);
  await getButton(page, 'Retry').tap();
  await captureScreen(page, 'team-offline');
});
