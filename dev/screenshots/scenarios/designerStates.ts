import { createDesign, saveVersion, signUpTeammate, signUpUser } from '../../apiClient';
import { addProduct, getButton, openDesigner, test } from '../../browser/designer';
import { expect } from '../../browser/fixtures';
import { setAirplaneMode } from '../../browser/network';
import { FURNISHED_L_SPEC } from '../../sampleDesigns';
import { captureScreen, captureScreenVariants } from '../capture';
import { captureMissingDesign } from '../captureMissingDesign';
import { LONG_NAME } from '../longName';

const FURNISHED_DESIGN = { name: 'Lakeview patio', spec: FURNISHED_L_SPEC };

for (const [screenshotName, displayName] of [
  ['designer-read-only', 'Test teammate'],
  ['designer-read-only-long-names', LONG_NAME],
]) {
  test(`designer while a teammate edits: ${screenshotName}`, async ({ page, serverUrl, openApp }) => {
    const user = await signUpUser(serverUrl, { plan: 'proPlus' });
    const design = await createDesign(user, FURNISHED_DESIGN);
    const teammate = await signUpTeammate(user, { displayName });
    await teammate.requestJson('PUT', `/v1/designs/${design.id}/lock`);
    await openApp(user);
    await openDesigner(page, design.name);
    await expect(getButton(page, 'Duplicate')).toBeVisible();
    await captureScreen(page, screenshotName);
  });
}

test('designer offline, then behind a newer version', async ({ page, launchDesigner }) => {
  const { user, design } = await launchDesigner(FURNISHED_DESIGN);
  await setAirplaneMode(page, true);
  await addProduct(page, 'Drop-in single burner');
  await captureScreen(page, 'designer-offline');

  await getButton(page, 'Back').tap();
  await saveVersion(user, design.id);
  await setAirplaneMode(page, false);
  await page.getByText(design.name).tap();
  await expect(getButton(page, 'Keep my draft')).toBeVisible();
  await captureScreenVariants(page, 'designer-newer-version');
});

test('designer for a design that was deleted', async ({ page, launchDesigner }) => {
  await captureMissingDesign(page, 'designer', await launchDesigner(FURNISHED_DESIGN));
});

test('designer after a refused save', async ({ page, launchDesigner }) => {
  const { user, design } = await launchDesigner(FURNISHED_DESIGN);
  await addProduct(page, 'Drop-in single burner');
  await user.requestJson('DELETE', `/v1/designs/${design.id}`);
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Save as new')).toBeVisible();
  await captureScreenVariants(page, 'designer-not-saved');
});

test('designer without a 3D view', async ({ page, serverUrl, openApp }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  const user = await signUpUser(serverUrl);
  await createDesign(user, FURNISHED_DESIGN);
  await openApp(user);
  await page.getByText(FURNISHED_DESIGN.name).tap();
  await expect(page.getByRole('button', { name: /Retry|Try again/ })).toBeVisible();
  await captureScreen(page, 'designer-scene-error');
});
