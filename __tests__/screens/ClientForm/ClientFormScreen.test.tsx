import { screen } from '@testing-library/react-native';
import { listClients, renderClientDetail, renderClients } from '../../support/clients';
import { fillField, pressButton } from '../../support/interactions';
import { dropNextPostReply } from '../../support/network';
import { setAirplaneMode } from '../../support/phone';

async function renderNewClient(name: string) {
  const rendered = await renderClients();
  await screen.findByText('No clients yet');
  await pressButton('New client');
  await fillField('Name', name);
  return rendered;
}

test('a saved client opens, and is then in the list', async () => {
  await renderNewClient('Nguyễn Thị Ánh');

  await pressButton('Save client');
  await screen.findByRole('heading', { name: 'Nguyễn Thị Ánh' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Nguyễn Thị Ánh, 0 designs' })).toBeOnTheScreen();
});

test('shows each error at its field', async () => {
  await renderNewClient(' ');
  await fillField('Phone', '12');
  await fillField('Email', 'lakeview');

  await pressButton('Save client');

  expect(await screen.findByText('Enter the client’s name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a phone number like (555) 123-4567.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
});

test('offline, saving asks for a connection and keeps the text', async () => {
  const { phone } = await renderNewClient('Lakeview residence');
  await setAirplaneMode(phone, true);

  await pressButton('Save client');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lakeview residence');
});

test('saving again after a lost reply creates one client', async () => {
  const { user, phone } = await renderNewClient('Lakeview residence');
  dropNextPostReply(phone);
  await pressButton('Save client');
  await screen.findByText(/Check your connection/);

  await pressButton('Save client');

  await screen.findByRole('heading', { name: 'Lakeview residence' });
  expect(await listClients(user)).toHaveLength(1);
});

test('saving again after a lost reply stores what was typed since', async () => {
  const { user, phone } = await renderNewClient('Lakeview residence');
  dropNextPostReply(phone);
  await pressButton('Save client');
  await screen.findByText(/Check your connection/);
  await fillField('Notes', 'Side gate');

  await pressButton('Save client');

  await screen.findByRole('heading', { name: 'Lakeview residence' });
  expect(await listClients(user)).toMatchObject([{ notes: 'Side gate' }]);
});

test('asks before discarding typed text', async () => {
  await renderNewClient('Lakeview residence');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lakeview residence');
});

test("an edit keeps a teammate's change of another field", async () => {
  const { user, client } = await renderClientDetail();
  await pressButton('Edit');
  await user.requestJson('PATCH', `/v1/clients/${client.id}`, { notes: 'Side gate' });
  await fillField('Name', 'Hillside residence');

  await pressButton('Save client');

  expect(await screen.findByRole('heading', { name: 'Hillside residence' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes, Side gate')).toBeOnTheScreen();
});
