import { createDesignSpec } from '@patiowright/core';
import { createDesign, saveVersion, signUpTeammate, signUpUser, type ApiUser } from '../../apiClient';
import { getTemplateSpec, uploadTemplateThumbnail } from '../../apiClient/templates';
import { addProduct, getButton, test, waitForScene } from '../../browser/designer';
import { expect } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { captureScreen, captureScreenVariants } from '../capture';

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
  await getButton(page, 'Options for Lakeview patio').tap();
  await getButton(page, 'Versions').tap();
  await captureScreen(page, 'versions-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'versions-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(page.getByText('Latest')).toBeVisible();
  await captureScreenVariants(page, 'versions-content');

  await page.getByText('Version 2').tap();
  await waitForScene(page);
  await captureScreenVariants(page, 'version-preview');
  await getButton(page, 'Restore this version').tap();
  await captureScreen(page, 'version-restore');

  await getButton(page, 'Restore').tap();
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
  await captureScreen(page, 'versions-offline');
});
