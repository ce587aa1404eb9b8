import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { PAGE_SIZE } from '../../../server/src/office/pageRange';
import { createOrder, payDeposit } from '../../apiClient';
import { signUpTeamAdmin } from '../../browser/account';
import { getButton } from '../../browser/designer';
import { test } from '../../browser/fixtures';
import { getLink, signInAsStaff } from '../../browser/office';
import { ALL_FIELDS_SPEC } from '../../sampleDesigns';
import { startServerProcess } from '../../server/startServerProcess';
import { captureOfficePage, captureOfficePageVariants } from '../captureOfficePage';
import { LONG_NAME } from '../longName';
import { createClientOrder, failDeposit, POOLSIDE_BAR } from '../orderSamples';

test.use({ deviceScaleFactor: 1 });

test('back office sign-in', async ({ page, serverUrl }) => {
  await page.goto(`${serverUrl}/office`);
  await captureOfficePage(page, 'sign-in');
  await page.getByLabel('Email').fill('factory@example.com');
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('Code').fill('000000');
  await getButton(page, 'Sign in').click();
  await captureOfficePage(page, 'sign-in-error');
});

test('an order in the back office', async ({ page, serverUrl }) => {
  const user = await signUpTeamAdmin(serverUrl);
  const order = await createClientOrder(user, { ...POOLSIDE_BAR, templateId: 'social-island' });
  await payDeposit(user, order.id);
  await signInAsStaff(page, serverUrl);

  await page.goto(`${serverUrl}/office/orders/${order.id}`);
  await captureOfficePageVariants(page, 'order');
  await page.getByLabel('Estimated ship date').fill('2020-01-01');
  await getButton(page, 'Save date').click();
  await captureOfficePage(page, 'order-invalid-date');
  await page.getByLabel('Estimated ship date').fill(format(addWeeks(new Date(), 4), 'yyyy-MM-dd'));
  await getButton(page, 'Save date').click();

  await getLink(page, 'Record balance').click();
  await captureOfficePage(page, 'record-balance');
  await getButton(page, 'Record balance').click();
  await getLink(page, 'Start production').click();
  await page.getByLabel('Note for the buyer').fill('Frames are welded. Stone goes on next week.');
  await captureOfficePage(page, 'advance');
  await getButton(page, 'Start production').click();
  await captureOfficePage(page, 'order-advanced');
});

test('a canceled order in the back office', async ({ page, serverUrl }) => {
  const user = await signUpTeamAdmin(serverUrl);
  const order = await createOrder(user);
  await signInAsStaff(page, serverUrl);
  await page.goto(`${serverUrl}/office/orders/${order.id}`);
  await captureOfficePage(page, 'order-unpaid');

  await payDeposit(user, order.id);
  await getLink(page, 'Cancel order').click();
  await captureOfficePage(page, 'cancel');
  await getButton(page, 'Cancel order').click();
  await captureOfficePage(page, 'order-canceled');
  await page.goto(`${serverUrl}/office/orders/${order.id}/cancel`);
  await captureOfficePage(page, 'order-stale');
});

test('a bank debit in the back office', async ({ page, serverUrl }) => {
  const user = await signUpTeamAdmin(serverUrl);
  const order = await createClientOrder(user, { ...POOLSIDE_BAR, templateId: 'grill-station' });
  await payDeposit(user, order.id, 'returnedDebit');
  await signInAsStaff(page, serverUrl);
  await page.goto(`${serverUrl}/office/orders/${order.id}`);
  await captureOfficePage(page, 'order-deposit-processing');

  await failDeposit(user, order.id);
  await page.reload();
  await captureOfficePage(page, 'order-deposit-failed');
});

test('the back office before the first order', async ({ page }) => {
  const server = await startServerProcess();
  try {
    await signInAsStaff(page, server.baseUrl);
    await captureOfficePage(page, 'orders-empty');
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
  await captureOfficePage(page, 'orders-long-names');
  await page.goto(`${serverUrl}/office/orders/${order.id}`);
  await captureOfficePage(page, 'order-disputed');
});

test('the order list in the back office', async ({ page, serverUrl }) => {
  await signInAsStaff(page, serverUrl);
  await captureOfficePageVariants(page, 'orders');
  await page.goto(`${serverUrl}/office/orders?search=Gazebo&status=installed`);
  await captureOfficePage(page, 'orders-no-results');
  await page.goto(`${serverUrl}/office/orders/${crypto.randomUUID()}`);
  await captureOfficePage(page, 'not-found');

  const user = await signUpTeamAdmin(serverUrl);
  await Promise.all(Array.from({ length: PAGE_SIZE + 2 }, () => createOrder(user)));
  await page.goto(`${serverUrl}/office/orders?search=${user.email}`);
  await getLink(page, 'Next').click();
  await captureOfficePage(page, 'orders-last-page');
});
