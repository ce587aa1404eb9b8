import type { CreateDesignRequest, Design } from '@patiowright/core';
import type { Locator, Page } from '@playwright/test';
import { createDesign, signUpUser, type ApiUser, type SignUpOptions } from '../apiClient';
import { test as baseTest, expect } from './fixtures';
import { getCenter, startTouch, type Touch } from './touch';

type LaunchDesigner = (
  designOverrides: Partial<CreateDesignRequest>,
  userOptions?: SignUpOptions,
) => Promise<{ user: ApiUser; design: Design }>;

export const test = baseTest.extend<{ launchDesigner: LaunchDesigner }>({
  /** Creates a user and a design on the server, loads the app and opens the design. */
  launchDesigner: ({ page, serverUrl, openApp }, provideFixture) =>
    provideFixture(async (designOverrides, userOptions) => {
      const user = await signUpUser(serverUrl, userOptions);
      const design = await createDesign(user, designOverrides);
      await openApp(user);
      await openDesigner(page, design.name);
      return { user, design };
    }),
});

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
async function findProductCard(page: Page, productName: string): Promise<Locator> {
  await getButton(page, 'Add').tap();
  await page.getByRole('searchbox', { name: 'Search products' }).fill(productName);
  return page.getByRole('button', { name: `${productName},` });
}

export async function addProduct(page: Page, productName: string): Promise<void> {
  await (await findProductCard(page, productName)).tap();
}

/** Holds a product's card until it is picked up, and returns the active `Touch`. */
export async function pickUpProduct(page: Page, productName: string): Promise<Touch> {
  const card = await findProductCard(page, productName);
  await card.tap({ trial: true });
  const touch = await startTouch(page, await getCenter(card));
  await expect(page.getByRole('heading', { name: 'Drop it on a section' })).toBeVisible();
  return touch;
}
