import { readFile } from 'node:fs/promises';
import { createDesign, createRender, listRenders, reportAskReply, signUpAiUser, type ApiUser } from '../../apiClient';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { getLink, signInAsStaff } from '../../browser/office';
import { captureWebPage, captureWebPageVariants } from '../captureWebPage';

test.use({ deviceScaleFactor: 1 });

async function reportRender(user: ApiUser): Promise<void> {
  const { id: designId } = await createDesign(user);
  const image = await readFile('assets/images/template/courtyard.jpg');
  const render = await createRender(user, { designId, photo: image, overlay: image });
  await expect.poll(async () => (await listRenders(user, designId)).items[0].resultUrl).not.toBeNull();
  await user.requestJson('POST', `/v1/renders/${render.id}/reports`, { id: crypto.randomUUID(), reason: 'unsafe' });
}

test('reports in the back office', async ({ page, serverUrl }) => {
  const user = await signUpAiUser(serverUrl);
  await reportRender(user);
  await reportAskReply(user, { comment: 'It went on the wrong side, twice.' });
  await signInAsStaff(page, serverUrl);

  await page.goto(`${serverUrl}/office/reports?status=handled`);
  await captureWebPage(page, 'office-reports-none-handled');
  await getLink(page, /^Open/).click();
  await captureWebPageVariants(page, 'office-reports');
  await getButton(page, 'Mark as handled').first().click();
  await getLink(page, /^Handled/).click();
  await captureWebPage(page, 'office-reports-handled');
});
