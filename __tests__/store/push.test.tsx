import { screen } from '@testing-library/react-native';
import { payDeposit } from '../../dev/apiClient';
import { pressButton } from '../support/interactions';
import {
  createUserWithOrder,
  findOrderScreen,
  launchOrder,
  launchWithNotifications,
  receiveNotifications,
  waitForTokenRegistration,
} from '../support/orders';
import { renderApp, returnFromBackground } from '../support/phone';
import { createUser } from '../support/server';

test('tapping a notification opens its order', async () => {
  const { user, order } = await createUserWithOrder();
  const phone = await launchWithNotifications(user);
  await payDeposit(user, order.id);
  const [notification] = await receiveNotifications(phone);

  phone.notifications.tapNotification(notification);

  expect(await findOrderScreen(order)).toBeOnTheScreen();
});

test('a message updates the screen that is showing', async () => {
  const { user, order } = await createUserWithOrder();
  const phone = await launchWithNotifications(user);
  await screen.findByText('Submitted');
  await payDeposit(user, order.id);

  await receiveNotifications(phone);

  expect(await screen.findByText('Deposit paid')).toBeOnTheScreen();
});

test('a refreshed token keeps receiving messages', async () => {
  const { user, order } = await createUserWithOrder();
  const phone = await launchWithNotifications(user);

  await Promise.all([waitForTokenRegistration(phone), phone.push.refreshToken()]);
  await payDeposit(user, order.id);

  expect(await receiveNotifications(phone)).toHaveLength(1);
});

test('notifications can be turned on from an order', async () => {
  const { user, order } = await createUserWithOrder();
  const phone = await launchOrder(user, order);

  await Promise.all([waitForTokenRegistration(phone), pressButton('Turn on')]);
  await payDeposit(user, order.id);

  expect(await receiveNotifications(phone)).toHaveLength(1);
});

test('a permission that was granted in Settings takes effect on returning', async () => {
  const { user, order } = await createUserWithOrder();
  const phone = await renderApp(user);
  phone.permissions.statuses.notifications.setValue('granted');

  await Promise.all([waitForTokenRegistration(phone), returnFromBackground()]);
  await payDeposit(user, order.id);

  expect(await receiveNotifications(phone)).toHaveLength(1);
});

test('the phone discards its token when the session ends', async () => {
  const user = await createUser();
  const phone = await launchWithNotifications(user);
  const signedInToken = await phone.push.getToken();

  await user.requestJson('DELETE', '/v1/auth/sessions/current');
  await returnFromBackground();

  await screen.findByLabelText('Email');
  expect(await phone.push.getToken()).not.toBe(signedInToken);
});
