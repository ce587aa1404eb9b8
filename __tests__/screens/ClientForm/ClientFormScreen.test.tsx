import { screen } from '@testing-library/react-native';
import { renderClientDetail, renderClients } from '../../support/clients';
import { fillField, pressButton } from '../../support/interactions';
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

test('a full device keeps the form open with its text', async () => {
  const { phone } = await renderNewClient('Lakeview residence');
  phone.storage.isFull.setValue(true);

  await pressButton('Save client');

  expect(await screen.findByText(/^This phone is out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lakeview residence');
});

test('offline, editing a synced client asks for a connection and keeps the text', async () => {
  const { phone } = await renderClientDetail();
  await setAirplaneMode(phone, true);
  await pressButton('Edit');
  await fillField('Notes', 'Side gate');

  await pressButton('Save client');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Side gate');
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
