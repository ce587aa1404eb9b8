import { createDesignSpec } from '@patiowright/core';
import { createDesign, saveVersion, signUpTeammate, signUpUser, type ApiUser } from '../../apiClient';
import { getTemplateSpec, uploadTemplateThumbnail } from '../../apiClient/templates';
import { addProduct, getButton, test, waitForScene } from '../../browser/designer';
import { expect } from '../../browser/fixtures';
import { chooseDesignAction } from '../../browser/home';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { LARGE_U_SPEC } from '../../sampleDesigns';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { captureMissingDesign } from '../captureMissingDesign';
import { LONG_NAME } from '../longName';

/** A teammate holds the design's lock. */
async function createDesignWithHistory(user: ApiUser): Promise<void> {
  const teammate = await signUpTeammate(user);
  const { id } = await createDesign(user, { name: 'Lakeview patio', spec: createDesignSpec('L') });
  const finalSpec = getTemplateSpec('entertainer');
  await saveVersion(teammate, id, { spec: getTemplateSpec('corner-nook') });
  await uploadTemplateThumbnail(user, id, 'corner-nook');
  await saveVersion(user, id, { spec: { ...finalSpec, finishes: { ...finalSpec.finishes, colorId: 'gray' } } });
  await saveVersion(user, id, { spec: finalSpec });
  await uploadTemplateThumbnail(user, id, 'entertainer');
  await teammate.requestJson('PUT', `/v1/designs/${id}/lock`);
}

test('versions', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  await createDesignWithHistory(user);
  const failRequests = await stallRequests(page, '**/v1/designs/*/versions');
  await openApp(user);
  await chooseDesignAction(page, 'Lakeview patio', 'Versions');
  await captureScreen(page, 'versions-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'versions-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(page.getByText('Latest')).toBeVisible();
  await captureScreenVariants(page, 'versions-content');
  await captureLandscape(page, 'versions-content');

  await page.getByText('Version 2').tap();
  await waitForScene(page);
  await captureScreenVariants(page, 'version-preview');
  await captureLandscape(page, 'version-preview');
  await getButton(page, 'Restore this version').tap();
  await captureScreenVariants(page, 'version-restore');

  await setAirplaneMode(page, true);
  await getButton(page, 'Restore').tap();
  await expect(getButton(page, 'Quote')).toBeVisible();
  await setAirplaneMode(page, false);
  await expect(page.getByText('Being edited by')).toBeVisible();
  await page.reload();
  await getButton(page, 'View').tap();
  await expect(page.getByText('Your save syncs when they finish.')).toBeVisible();
  await captureScreen(page, 'save-queue-locked');
});

test('versions that have not synced', async ({ page, launchDesigner }) => {
  await launchDesigner({ name: 'Lakeview patio', spec: createDesignSpec('L') });
  await setAirplaneMode(page, true);
  for (const productName of ['15 in drop-in sink with faucet', '21 in refrigerator']) {
    await addProduct(page, productName);
    await getButton(page, 'Save').tap();
  }
  await getButton(page, 'Versions').tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreenVariants(page, 'versions-unsynced');
});

test('versions with long names', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { displayName: LONG_NAME });
  const design = await createDesign(user, { name: LONG_NAME });
  await saveVersion(user, design.id, { spec: LARGE_U_SPEC });
  await openApp(user);
  await chooseDesignAction(page, design.name, 'Versions');
  await expect(page.getByText('Latest')).toBeVisible();
  await captureScreen(page, 'versions-long-names');

  await page.getByText('Version 2').tap();
  await waitForScene(page);
  await captureScreen(page, 'version-preview-long-names');
});

test('version preview of a design that was deleted', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl);
  const design = await createDesign(user);
  await openApp(user);
  await chooseDesignAction(page, design.name, 'Versions');
  await page.getByText('Latest').tap();
  await waitForScene(page);
  await captureMissingDesign(page, 'version-preview', { user, design });
});

test('version preview while a teammate edits', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  await createDesignWithHistory(user);
  await openApp(user);
  await page.getByText('Lakeview patio').tap();
  await expect(getButton(page, 'Duplicate')).toBeVisible();
  await getButton(page, 'Versions').tap();
  await page.getByText('Version 3').tap();
  await waitForScene(page);
  await captureScreen(page, 'version-preview-read-only');
});
