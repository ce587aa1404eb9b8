import type { Page } from '@playwright/test';
import { getButton } from '../../browser/designer';
import { test } from '../../browser/fixtures';
import { getLink, signInAsStaff } from '../../browser/office';
import { captureWebPage, captureWebPageVariants } from '../captureWebPage';
import { LONG_NAME } from '../longName';

test.use({ deviceScaleFactor: 1 });

test.beforeEach(async ({ page, serverUrl }) => {
  await signInAsStaff(page, serverUrl);
  await page.goto(`${serverUrl}/office/catalog?search=Blaze`);
});

async function submitNewProduct(page: Page, valueByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await getButton(page, 'Add to catalog').click();
}

test('the catalog in the back office', async ({ page, serverUrl }) => {
  await captureWebPageVariants(page, 'office-catalog');
  await getLink(page, /^Blaze/)
    .first()
    .click();
  await captureWebPageVariants(page, 'office-product');
  await page.getByLabel('Price each').fill('1.359,99');
  await getButton(page, 'Save price').click();
  await captureWebPage(page, 'office-product-invalid');

  await page.goto(`${serverUrl}/office/catalog/products/STR-FRAME`);
  await captureWebPage(page, 'office-product-required');
  await page.goto(`${serverUrl}/office/catalog?search=Gazebo`);
  await captureWebPage(page, 'office-catalog-no-results');
});

test('a new product in the back office', async ({ page }) => {
  await getLink(page, 'New product').click();
  await captureWebPageVariants(page, 'office-new-product');
  await page.getByLabel('Type').selectOption('Grill');
  await page.getByLabel('Needs gas').check();
  await submitNewProduct(page, { Brand: 'Blaze', Price: '$2,499', 'Outer width': '32 1/2', 'Outer depth': '250' });
  await captureWebPage(page, 'office-new-product-invalid');
});

test('a new add-on in the back office', async ({ page, serverUrl }) => {
  await getLink(page, 'New add-on').click();
  await captureWebPage(page, 'office-new-add-on');
  await submitNewProduct(page, { Name: LONG_NAME, SKU: 'ADD-LAKEVIEW-RESIDENCE-POOLSIDE-PAVILION', Price: '12,000' });
  await getButton(page, 'Discontinue').click();
  await captureWebPage(page, 'office-product-discontinued');

  await page.goto(`${serverUrl}/office/catalog?filter=addOns`);
  await captureWebPage(page, 'office-catalog-long-names');
});
