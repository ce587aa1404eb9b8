import type { Page } from '@playwright/test';
import { getButton } from '../../browser/designer';
import { test } from '../../browser/fixtures';
import { getLink, signInAsStaff } from '../../browser/office';
import { captureOfficePage, captureOfficePageVariants } from '../captureOfficePage';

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
  await captureOfficePageVariants(page, 'catalog');
  await getLink(page, /^Blaze/)
    .first()
    .click();
  await captureOfficePageVariants(page, 'product');
  await page.getByLabel('Price each').fill('1.359,99');
  await getButton(page, 'Save price').click();
  await captureOfficePage(page, 'product-invalid');

  await page.goto(`${serverUrl}/office/catalog/products/STR-FRAME`);
  await captureOfficePage(page, 'product-required');
  await page.goto(`${serverUrl}/office/catalog?search=Gazebo`);
  await captureOfficePage(page, 'catalog-no-results');
});

test('a new product in the back office', async ({ page }) => {
  await getLink(page, 'New product').click();
  await captureOfficePageVariants(page, 'new-product');
  await page.getByLabel('Type').selectOption('Grill');
  await page.getByLabel('Needs gas').check();
  await submitNewProduct(page, { Brand: 'Blaze', Price: '$2,499', 'Outer width': '32 1/2', 'Outer depth': '250' });
  await captureOfficePage(page, 'new-product-invalid');
});

test('a new add-on in the back office', async ({ page }) => {
  await getLink(page, 'New add-on').click();
  await captureOfficePage(page, 'new-add-on');
  await submitNewProduct(page, { Name: 'Crane lift', SKU: 'ADD-CRANE', Price: '1,200' });
  await getButton(page, 'Discontinue').click();
  await captureOfficePage(page, 'product-discontinued');
});
