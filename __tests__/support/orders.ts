import type { Order } from '@patiowright/core';
import { screen, waitFor } from '@testing-library/react-native';
import { createOrder, type ApiUser } from '../../dev/apiClient';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { fillField, pressButton, pressControl } from './interactions';
import { observeAnsweredRequests } from './network';
import { createPhone, launchApp, renderApp } from './phone';
import { createUser } from './server';

export async function createUserWithOrder(overrides?: Parameters<typeof createOrder>[1]) {
  const user = await createUser({ plan: 'pro' });
  return { user, order: await createOrder(user, overrides) };
}

export function findOrderScreen(order: Order) {
  return screen.findByRole('heading', { name: `Order ${order.number}` });
}

/** From any tab. */
export async function openOrder(order: Order) {
  await pressControl('tab', 'Orders');
  await pressButton(new RegExp(`^Order ${order.number},`));
  await findOrderScreen(order);
}

export async function launchOrder(user: ApiUser, order: Order) {
  const phone = await renderApp(user);
  await openOrder(order);
  return phone;
}

/** From the Quote screen. */
export async function openOrderReview() {
  await pressButton('Submit order');
  await screen.findByRole('heading', { name: 'Ship to' });
}

export async function fillShippingAddress() {
  await fillField('Address', '18 Cedar Court, Austin, TX');
  await fillField('Phone', '(512) 555-0118');
}

/** Answers the phone's requests for the order with `order`, whatever the server holds. */
export function stubOrderResponse(phone: FakeServices, order: Order) {
  phone.network.interceptor.setValue(async (request, forwardRequest) =>
    request.url.endsWith(order.id) ? Response.json(order) : forwardRequest(),
  );
}

/** Resolves once the phone has next registered its device token with the server. */
export function waitForTokenRegistration(phone: FakeServices) {
  return new Promise<void>(resolve => {
    observeAnsweredRequests(phone, request => {
      if (request.url.endsWith('/device-token')) {
        resolve();
      }
    });
  });
}

export async function launchWithNotifications(user: ApiUser) {
  const phone = await createPhone(user);
  phone.permissions.statuses.notifications.setValue('granted');
  await Promise.all([waitForTokenRegistration(phone), launchApp(phone)]);
  return phone;
}

/** Delivers push messages until the phone shows a notification, and returns all that it shows. */
export async function receiveNotifications(phone: FakeServices) {
  const { shownNotifications } = phone.notifications;
  await waitFor(async () => {
    await phone.push.fetchMessages();
    expect(shownNotifications.getValue()).not.toEqual([]);
  });
  return shownNotifications.getValue();
}
