import { getOrder, payDeposit, setOrderStatus } from '../../apiClient';
import { signUpTeamAdmin } from '../../browser/account';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { getLink, signInAsStaff } from '../../browser/office';
import { captureWebPage } from '../captureWebPage';
import { createClientOrder, failDeposit, GRILL_RUN, POOLSIDE_BAR } from '../orderSamples';

test.use({ deviceScaleFactor: 1 });

test('a bank debit in the back office', async ({ page, serverUrl }) => {
  const user = await signUpTeamAdmin(serverUrl);
  const order = await createClientOrder(user, { ...POOLSIDE_BAR, templateId: 'grill-station' });
  await payDeposit(user, order.id, 'returnedDebit');
  await signInAsStaff(page, serverUrl);
  await page.goto(`${serverUrl}/office/orders/${order.id}`);
  await captureWebPage(page, 'office-order-deposit-processing');

  await failDeposit(user, order.id);
  await page.reload();
  await captureWebPage(page, 'office-order-deposit-failed');
});

test('an unfinished refund in the back office', async ({ page, serverUrl }) => {
  const user = await signUpTeamAdmin(serverUrl);
  const order = await createClientOrder(user, GRILL_RUN);
  await payDeposit(user, order.id);
  await signInAsStaff(page, serverUrl);
  await page.goto(`${serverUrl}/office/orders/${order.id}/balance`);
  await getButton(page, 'Record balance').click();
  await getLink(page, 'Cancel order').click();
  await captureWebPage(page, 'office-cancel-paid-in-full');

  await setOrderStatus(user, order.id, { status: 'cancelled', note: 'Canceled at your request.' });
  await expect.poll(() => getOrder(user, order.id)).toMatchObject({ depositState: 'refunded' });
  await user.requestJson('PUT', `/dev/orders/${order.id}/refund-state`, { state: 'refundPending' });
  await page.goto(`${serverUrl}/office/orders/${order.id}`);
  await captureWebPage(page, 'office-order-refund-pending');

  await user.requestJson('PUT', `/dev/orders/${order.id}/refund-state`, { state: 'refundFailed' });
  await page.reload();
  await captureWebPage(page, 'office-order-refund-failed');

  await getLink(page, 'Record refund').click();
  await captureWebPage(page, 'office-record-refund');

  await getButton(page, 'Record refund').click();
  await captureWebPage(page, 'office-order-refund-recorded');
});
