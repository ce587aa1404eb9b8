import { screen } from '@testing-library/react-native';
import { createDesign, createOrder, getDesign } from '../../../dev/apiClient';
import { openClient, renderClientDetail, renderClients } from '../../support/clients';
import { pressButton } from '../../support/interactions';
import { changeAppState, setAirplaneMode } from '../../support/phone';
import { findDesignCard } from '../../support/saving';

async function renderClientWithDesign() {
  const { user, clients } = await renderClients([{}]);
  const design = await createDesign(user, { name: 'Lakeview patio', clientId: clients[0].id });
  await createDesign(user, { name: 'Showroom island' });
  await openClient(clients[0].name);
  return { user, design };
}

test.each([
  ['Call', 'tel:+15125550142'],
  ['Text', 'sms:+15125550142'],
  ['Email', 'mailto:lakeview@example.com'],
])('%s opens %s', async (name, url) => {
  const { phone } = await renderClientDetail({ phone: '+1 (512) 555-0142 ext. 7', email: 'lakeview@example.com' });

  await pressButton(name);

  expect(phone.deviceLog.openedUrls).toEqual([url]);
});

test('Call is disabled without a phone number', async () => {
  await renderClientDetail();

  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});

test("lists only the client's designs", async () => {
  await renderClientWithDesign();

  expect(await findDesignCard('Lakeview patio')).toBeOnTheScreen();
  expect(screen.queryByText('Showroom island')).not.toBeOnTheScreen();
});

test("lists the client's orders", async () => {
  const { user, clients } = await renderClients([{}]);
  const order = await createOrder(user, { design: { clientId: clients[0].id } });

  await openClient('Lakeview residence');

  expect(await screen.findByRole('button', { name: new RegExp(`^Order ${order.number},`) })).toBeOnTheScreen();
});

test('New design starts a design for the client', async () => {
  await renderClientDetail();

  await pressButton('New design');
  await pressButton('Start designing');
  await screen.findByText('Version 1 · Saved');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /, Lakeview residence, \$/ })).toBeOnTheScreen();
});

test('deleting the client unlinks their designs', async () => {
  const { user, design } = await renderClientWithDesign();

  await pressButton('Delete client');
  await pressButton('Delete');

  await screen.findByRole('heading', { name: 'No clients yet' });
  expect((await getDesign(user, design.id)).client).toBeNull();
});

test('offline, deleting asks for a connection', async () => {
  const { phone } = await renderClientDetail();
  await setAirplaneMode(phone, true);

  await pressButton('Delete client');
  await pressButton('Delete');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('opens offline from the cached list', async () => {
  const { phone } = await renderClients([{ siteAddress: '18 Cedar Court' }]);
  await screen.findByText('Lakeview residence');
  await setAirplaneMode(phone, true);

  await openClient('Lakeview residence');

  expect(screen.getByLabelText('Site address, 18 Cedar Court')).toBeOnTheScreen();
});

test('says so when a teammate has deleted the client', async () => {
  const { user, clients } = await renderClients([{}]);
  await openClient('Lakeview residence');
  await changeAppState('background');
  await user.requestJson('DELETE', `/v1/clients/${clients[0].id}`);

  await changeAppState('active');

  expect(await screen.findByText('This client was deleted')).toBeOnTheScreen();
});
