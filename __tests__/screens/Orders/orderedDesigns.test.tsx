import { screen } from '@testing-library/react-native';
import { createClient, createOrder, progressOrder } from '../../../dev/apiClient';
import { pressButton, pressControl } from '../../support/interactions';
import { createUserWithOrder, findOrderScreen } from '../../support/orders';
import { renderApp } from '../../support/phone';
import { createUser } from '../../support/server';

test("a design's card shows the status of its order", async () => {
  const { user, order } = await createUserWithOrder();
  await progressOrder(user, order.id, { status: 'inProduction' });

  await renderApp(user);

  expect(await screen.findByRole('button', { name: /^Backyard kitchen, .*In production$/ })).toBeOnTheScreen();
});

test('deleting an ordered design says why it stays', async () => {
  const { user, order } = await createUserWithOrder();
  await renderApp(user);
  await pressButton(`Options for ${order.designName}`);

  await pressButton('Delete');

  expect(await screen.findByText(/has an order, so it stays/)).toBeOnTheScreen();
});

test("a client's screen leads to the client's orders", async () => {
  const user = await createUser({ plan: 'pro' });
  const client = await createClient(user, { name: 'Lakeview residence' });
  const order = await createOrder(user, { design: { clientId: client.id } });
  await renderApp(user);
  await pressControl('tab', 'Clients');
  await pressButton(/^Lakeview residence/);

  await pressButton(/^Order \d+,/);

  expect(await findOrderScreen(order)).toBeOnTheScreen();
});
