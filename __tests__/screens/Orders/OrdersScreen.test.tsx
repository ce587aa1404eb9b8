import { screen } from '@testing-library/react-native';
import { createOrder, progressOrder, setOrderShipDate, type ApiUser } from '../../../dev/apiClient';
import { SINK_SPEC } from '../../support/designerSpecs';
import { pressButton, pressControl } from '../../support/interactions';
import { transformNextCatalog } from '../../support/network';
import { createUserWithOrder } from '../../support/orders';
import { createPhone, launchApp, renderApp, restartApp, setAirplaneMode } from '../../support/phone';
import { createUser } from '../../support/server';

async function renderOrders(user: ApiUser) {
  const phone = await renderApp(user);
  await pressControl('tab', 'Orders');
  return phone;
}

const findOrderCard = () => screen.findByRole('button', { name: /^Order \d+,/ });

test('the empty state explains how to submit an order', async () => {
  await renderOrders(await createUser({ plan: 'pro' }));

  expect(await screen.findByRole('heading', { name: 'No orders yet' })).toBeOnTheScreen();
});

test('on Free the tab offers the upgrade', async () => {
  await renderOrders(await createUser({ plan: 'free' }));

  expect(await screen.findByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
});

test("a card shows the client's total, the status and the ship date", async () => {
  const { user, order } = await createUserWithOrder({ settings: { markupPct: 10 } });
  await progressOrder(user, order.id, { status: 'inProduction' });
  await setOrderShipDate(user, order.id, '2027-02-05');

  await renderOrders(user);

  expect(await findOrderCard()).toHaveAccessibleName(/\$5,588, In production, Ships Feb 5, 2027$/);
});

test('a status chip filters the list', async () => {
  const { user, order } = await createUserWithOrder();
  await progressOrder(user, order.id, { status: 'shipped' });
  await createOrder(user);
  await renderOrders(user);

  await pressControl('radio', 'Shipped');

  expect(await findOrderCard()).toHaveAccessibleName(/Shipped$/);
});

test('a filter without matches can be cleared', async () => {
  await renderOrders((await createUserWithOrder()).user);
  await pressControl('radio', 'Installed');

  await pressButton('Show all orders');

  expect(await findOrderCard()).toBeOnTheScreen();
});

test('a list that failed to load appears on reconnecting', async () => {
  const phone = await renderApp((await createUserWithOrder()).user);
  await setAirplaneMode(phone, true);
  await pressControl('tab', 'Orders');
  await screen.findByRole('button', { name: 'Retry' });

  await setAirplaneMode(phone, false);

  expect(await findOrderCard()).toBeOnTheScreen();
});

test('the list is available after an offline launch', async () => {
  const phone = await renderOrders((await createUserWithOrder()).user);
  await findOrderCard();
  await setAirplaneMode(phone, true);

  await restartApp(phone);
  await pressControl('tab', 'Orders');

  expect(await findOrderCard()).toBeOnTheScreen();
});

test('an order is listed when its product is newer than the phone’s catalog', async () => {
  const user = await createUser({ plan: 'pro' });
  const phone = await createPhone(user);
  transformNextCatalog(phone, products => products.filter(product => product.category !== 'sink'));
  await launchApp(phone);
  await screen.findByText(/^No designs yet/);
  await createOrder(user, { design: { spec: SINK_SPEC } });

  await pressControl('tab', 'Orders');

  expect(await findOrderCard()).toBeOnTheScreen();
});
