import { buildOrderDeepLink, type Order } from '@patiowright/core';
import { screen } from '@testing-library/react-native';
import { createOrder, signUpTeammate, type ApiUser } from '../../dev/apiClient';
import { createUserWithOrder, findOrderScreen, launchOrder } from '../support/orders';
import { createPhone, launchApp, renderApp } from '../support/phone';
import { createUser } from '../support/server';
import { enterEmailedCode, requestCode } from '../support/signIn';

function buildLink({ user, order }: { user: ApiUser; order: Order }): string {
  return buildOrderDeepLink({ teamId: user.team.id, orderId: order.id });
}

test('a notification that launches the app opens its order', async () => {
  const { user, order } = await createUserWithOrder();
  const phone = await createPhone(user);
  phone.push.openLink(buildLink({ user, order }));

  await launchApp(phone);

  expect(await findOrderScreen(order)).toBeOnTheScreen();
});

test('a link waits for the user to sign in', async () => {
  const { user, order } = await createUserWithOrder();
  const phone = await renderApp();
  phone.links.openLink(buildLink({ user, order }));

  await requestCode(user.email);
  await enterEmailedCode(user.email);

  expect(await findOrderScreen(order)).toBeOnTheScreen();
});

test('a link opens its order while another order shows', async () => {
  const { user, order } = await createUserWithOrder();
  const phone = await launchOrder(user, await createOrder(user));

  phone.links.openLink(buildLink({ user, order }));

  expect(await findOrderScreen(order)).toBeOnTheScreen();
});

test("a link to another of the user's teams switches to that team", async () => {
  const { user, order } = await createUserWithOrder();
  const teammate = await signUpTeammate(user);
  const [personalTeam] = teammate.user.teams.filter(team => team.id !== user.team.id);
  const phone = await renderApp({ ...teammate, team: { ...teammate.team, id: personalTeam.id } });

  phone.push.openLink(buildLink({ user, order }));

  expect(await findOrderScreen(order)).toBeOnTheScreen();
});

test('a link to a team that the user is not in finds no order', async () => {
  const link = buildLink(await createUserWithOrder());
  const phone = await renderApp(await createUser());

  phone.links.openLink(link);

  expect(await screen.findByText(/We couldn’t find that/)).toBeOnTheScreen();
});
