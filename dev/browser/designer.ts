import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getSlider(page: Page, name: string): Locator {
  return page.getByRole('slider', { name, exact: true });
}

export async function waitForScene(page: Page): Promise<void> {
  await expect(page.getByRole('img', { name: '3D view of the kitchen' })).toHaveAttribute('aria-busy', 'false');
}

/** Opens a design from Home, and waits until its 3D view has drawn. */
export async function openDesigner(page: Page, designName: string): Promise<void> {
  await page.getByText(designName).tap();
  await waitForScene(page);
}

/** Opens the catalog, searches it for `productName` and returns that product's card. */
export async function findProductCard(page: Page, productName: string): Promise<Locator> {
  await getButton(page, 'Add').tap();
  await page.getByRole('searchbox', { name: 'Search products' }).fill(productName);
  return page.getByRole('button', { name: `${productName},` });
}

export async function addProduct(page: Page, productName: string): Promise<void> {
  await (await findProductCard(page, productName)).tap();
}
