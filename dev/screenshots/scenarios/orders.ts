import { progressOrder, setOrderShipDate, signUpUser } from '../../apiClient';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { captureRequestStates } from '../captureRequestStates';
import { createClientOrder, GRILL_RUN } from '../orderSamples';

const LAKEVIEW_PATIO = { name: 'Lakeview patio', clientName: 'Lakeview residence', templateId: 'entertainer' };

test('orders in several statuses', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const installedOrder = await createClientOrder(user, GRILL_RUN);
  const productionOrder = await createClientOrder(user);
  await createClientOrder(user, LAKEVIEW_PATIO);
  await progressOrder(user, installedOrder.id, { status: 'installed' });
  await progressOrder(user, productionOrder.id, { status: 'inProduction' });
  await setOrderShipDate(user, productionOrder.id, '2027-02-05');
  await openApp(user);
  await expect(page.getByText('In production')).toBeVisible();
  await captureScreen(page, 'home-ordered-designs');

  const ordersTab = page.getByRole('tab', { name: 'Orders' });
  await captureRequestStates(page, 'orders', { urlPattern: '**/v1/orders*', control: ordersTab });
  await expect(page.getByText('Deposit due')).toBeVisible();
  await captureScreenVariants(page, 'orders-content');
  await captureLandscape(page, 'orders-content');

  await page.getByRole('radio', { name: 'Deposit paid' }).tap();
  await expect(page.getByText('No matching orders')).toBeVisible();
  await captureScreen(page, 'orders-no-matches');

  await page.getByRole('tab', { name: 'Clients' }).tap();
  await getButton(page, /^Cedar Court HOA,/).tap();
  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
  await captureScreenVariants(page, 'client-orders');
});

test('no orders', async ({ page, serverUrl, openApp }) => {
  for (const plan of ['pro', 'free'] as const) {
    await openApp(await signUpUser(serverUrl, { plan }));
    await page.getByRole('tab', { name: 'Orders' }).tap();
    await expect(page.getByText(/from deposit to installation/)).toBeVisible();
    await captureScreen(page, plan === 'free' ? 'orders-gated' : 'orders-empty');
  }
});
