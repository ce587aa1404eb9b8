import { MAX_PAGE_SIZE } from '@patiowright/core';
import { screen } from '@testing-library/react-native';
import { renderClients } from '../../support/clients';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { failRequests, restoreNetwork } from '../../support/network';
import { createPhone, launchApp, renderApp, restartApp, setAirplaneMode } from '../../support/phone';
import { createUser } from '../../support/server';

const CLIENTS = [{ name: 'Lakeview residence' }, { name: 'Ольга Петрова', siteAddress: '18 Cedar Court' }];

test('a homeowner has no Clients tab', async () => {
  await renderApp(await createUser({ accountType: 'homeowner' }));
  await screen.findByText(/No designs yet/);

  expect(screen.queryByRole('tab', { name: 'Clients' })).not.toBeOnTheScreen();
});

test('a new contractor sees the empty state', async () => {
  await renderClients();

  expect(await screen.findByRole('heading', { name: 'No clients yet' })).toBeOnTheScreen();
});

test.each(['ольга', 'CEDAR'])('the search %s finds one client', async search => {
  await renderClients(CLIENTS);

  await fillField('Search clients', search);

  expect(await screen.findByText('Ольга Петрова')).toBeOnTheScreen();
  expect(screen.queryByText('Lakeview residence')).not.toBeOnTheScreen();
});

test('a search finds a client beyond the first page', async () => {
  const firstPage = Array.from({ length: MAX_PAGE_SIZE }, (_, index) => ({ name: `Lot ${index}` }));
  await renderClients([...firstPage, { name: 'Zilker residence' }]);

  await fillField('Search clients', 'zilker');

  expect(await screen.findByText('Zilker residence')).toBeOnTheScreen();
});

test('a search without results offers all clients', async () => {
  await renderClients(CLIENTS);
  await fillField('Search clients', 'nobody');

  await pressButton('Show all clients');

  expect(await screen.findByText('Lakeview residence')).toBeOnTheScreen();
});

test('the search works offline after a restart', async () => {
  const { phone } = await renderClients(CLIENTS);
  await screen.findByText('Lakeview residence');
  await setAirplaneMode(phone, true);
  await restartApp(phone);
  await pressControl('tab', 'Clients');

  await fillField('Search clients', 'lake');

  expect(await screen.findByText('Lakeview residence')).toBeOnTheScreen();
  expect(screen.queryByText('Ольга Петрова')).not.toBeOnTheScreen();
});

test('Retry loads the list after a server error', async () => {
  const phone = await createPhone(await createUser());
  failRequests(phone, '/v1/clients');
  await launchApp(phone);
  await pressControl('tab', 'Clients');
  await screen.findByRole('button', { name: 'Retry', busy: false });
  restoreNetwork(phone);

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'No clients yet' })).toBeOnTheScreen();
});
