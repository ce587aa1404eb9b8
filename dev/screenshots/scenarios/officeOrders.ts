import { MAX_NOTES_LENGTH } from '@patiowright/core';
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { PAGE_SIZE } from '../../../server/src/office/pageRange';
import { createOrder, payDeposit, progressOrder, setOrderStatus } from '../../apiClient';
import { signUpTeamAdmin } from '../../browser/account';
import { getButton } from '../../browser/designer';
import { test } from '../../browser/fixtures';
import { getLink, signInAsStaff } from '../../browser/office';
import { ALL_FIELDS_SPEC } from '../../sampleDesigns';
import { startServerProcess } from '../../server/startServerProcess';
import { captureWebPage, captureWebPageVariants } from '../captureWebPage';
import { LONG_NAME } from '../longName';
import { createClientOrder, GRILL_RUN, POOLSIDE_BAR } from '../orderSamples';

test.use({ deviceScaleFactor: 1 });

test('an order in the back office', async ({ page, serverUrl }) => {
  const user = await signUpTeamAdmin(serverUrl);
  const order = await createClientOrder(user, { ...POOLSIDE_BAR, templateId: 'social-island' });
  await payDeposit(user, order.id);
  await signInAsStaff(page, serverUrl);

  await page.goto(`${serverUrl}/office/orders/${order.id}`);
  await captureWebPageVariants(page, 'office-order');
  await page.getByLabel('Estimated ship date').fill('2020-01-01');
  await getButton(page, 'Save date').click();
  await captureWebPage(page, 'office-order-invalid-date');
  await page.getByLabel('Estimated ship date').fill(format(addWeeks(new Date(), 4), 'yyyy-MM-dd'));
  await getButton(page, 'Save date').click();

  await getLink(page, 'Record balance').click();
  await captureWebPage(page, 'office-record-balance');
  await getButton(page, 'Record balance').click();
  await getLink(page, 'Start production').click();
  await page.getByLabel('Note for the buyer').fill('Frames are welded. Stone goes on next week.');
  await captureWebPage(page, 'office-advance');
  await getButton(page, 'Start production').click();
  await captureWebPage(page, 'office-order-advanced');
});

test('a canceled order in the back office', async ({ page, serverUrl }) => {
  const user = await signUpTeamAdmin(serverUrl);
  const order = await createClientOrder(user, GRILL_RUN);
  await signInAsStaff(page, serverUrl);
  await page.goto(`${serverUrl}/office/orders/${order.id}`);
  await captureWebPage(page, 'office-order-unpaid');

  await payDeposit(user, order.id);
  await getLink(page, 'Cancel order').click();
  await captureWebPage(page, 'office-cancel');
  await getButton(page, 'Cancel order').click();
  await captureWebPage(page, 'office-order-canceled');
  await page.goto(`${serverUrl}/office/orders/${order.id}/cancel`);
  await captureWebPage(page, 'office-order-stale');
});

test('the last steps of an order in the back office', async ({ page, serverUrl }) => {
  const user = await signUpTeamAdmin(serverUrl);
  const order = await createClientOrder(user, GRILL_RUN);
  await progressOrder(user, order.id, { status: 'inProduction' });
  await signInAsStaff(page, serverUrl);
  await page.goto(`${serverUrl}/office/orders/${order.id}/advance?status=shipped`);
  await page.getByLabel('Note for the buyer').fill(''.padEnd(MAX_NOTES_LENGTH + 2, 'It ships on two pallets. '));
  await getButton(page, 'Mark as shipped').click();
  await captureWebPage(page, 'office-advance-invalid');

  for (const status of ['shipped', 'delivered', 'installed'] as const) {
    await setOrderStatus(user, order.id, { status });
  }
  await user.requestJson('DELETE', '/v1/me');
  await page.goto(`${serverUrl}/office/orders/${order.id}`);
  await captureWebPage(page, 'office-order-installed-account-deleted');
});

test('the back office before the first order', async ({ page }) => {
  const server = await startServerProcess();
  try {
    await signInAsStaff(page, server.baseUrl);
    await captureWebPage(page, 'office-orders-empty');
    await getLink(page, 'Reports').click();
    await captureWebPage(page, 'office-reports-empty');
  } finally {
    await server.stop();
  }
});

test('a disputed order with long names in the back office', async ({ page, serverUrl }) => {
  const user = await signUpTeamAdmin(serverUrl, LONG_NAME);
  const order = await createOrder(user, { design: { name: LONG_NAME, spec: ALL_FIELDS_SPEC } });
  await payDeposit(user, order.id);
  await signInAsStaff(page, serverUrl);
  await user.requestJson('PUT', `/dev/orders/${order.id}/dispute`);

  await page.goto(`${serverUrl}/office/orders?search=${user.email}`);
  await captureWebPage(page, 'office-orders-long-names');
  await page.goto(`${serverUrl}/office/orders/${order.id}`);
  await captureWebPage(page, 'office-order-disputed');
  await getLink(page, 'Cancel order').click();
  await captureWebPage(page, 'office-cancel-long-names');
});

test('the order list in the back office', async ({ page, serverUrl }) => {
  await signInAsStaff(page, serverUrl);
  await captureWebPageVariants(page, 'office-orders');
  await page.goto(`${serverUrl}/office/orders?search=Gazebo&status=installed`);
  await captureWebPage(page, 'office-orders-no-results');
  await page.goto(`${serverUrl}/office/orders/${crypto.randomUUID()}`);
  await captureWebPage(page, 'office-not-found');

  const user = await signUpTeamAdmin(serverUrl);
  await createClientOrder(user, POOLSIDE_BAR);
  await createClientOrder(user, GRILL_RUN);
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => createOrder(user)));
  await page.goto(`${serverUrl}/office/orders?search=${user.email}`);
  await getLink(page, 'Next').click();
  await captureWebPage(page, 'office-orders-last-page');
});
