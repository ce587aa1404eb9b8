import { getButton } from '../../browser/designer';
import { test } from '../../browser/fixtures';
import { captureWebPage, captureWebPageVariants } from '../captureWebPage';

test.use({ deviceScaleFactor: 1 });

test('back office sign-in', async ({ page, serverUrl }) => {
  await page.goto(`${serverUrl}/office`);
  await captureWebPageVariants(page, 'office-sign-in');
  await page.getByLabel('Email').fill('factory@example.com');
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('Code').fill('000000');
  await captureWebPage(page, 'office-sign-in-code');
  await getButton(page, 'Sign in').click();
  await captureWebPage(page, 'office-sign-in-error');
});
