import { screen } from '@testing-library/react-native';
import { renderClients } from '../../support/clients';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { setAirplaneMode } from '../../support/phone';

async function renderPicker() {
  const rendered = await renderClients([{ name: 'Lakeview residence' }, { name: 'Cedar Court HOA' }]);
  await pressControl('tab', 'Designs');
  await screen.findByText(/No designs yet/);
  await pressButton('New design');
  await pressButton(/^Client/);
  await screen.findByRole('radio', { name: 'Lakeview residence' });
  return rendered;
}

function findClientRow() {
  return screen.findByRole('button', { name: /^Client/ });
}

test('a client can be found and picked offline', async () => {
  const { phone } = await renderPicker();
  await setAirplaneMode(phone, true);
  await fillField('Search clients', 'cedar');

  await pressControl('radio', 'Cedar Court HOA');

  expect(await findClientRow()).toHaveTextContent(/Cedar Court HOA/);
});

test('"No client" clears the choice', async () => {
  await renderPicker();
  await pressControl('radio', 'Cedar Court HOA');
  await pressButton(/^Client/);

  await pressControl('radio', 'No client');

  expect(await findClientRow()).not.toHaveTextContent(/Cedar Court HOA/);
});

test('a new client takes the search text as its name, and is picked', async () => {
  await renderPicker();
  await fillField('Search clients', 'Hillside residence');

  await pressButton('New client');
  await pressButton('Save client');

  expect(await findClientRow()).toHaveTextContent(/Hillside residence/);
});

test('a client that is created offline is picked, and marked as waiting', async () => {
  const { phone } = await renderPicker();
  await setAirplaneMode(phone, true);
  await fillField('Search clients', 'Hillside residence');

  await pressButton('New client');
  await pressButton('Save client');
  await pressButton('Client, Hillside residence');

  const option = await screen.findByRole('radio', { name: 'Hillside residence', checked: true });
  expect(option).toHaveTextContent(/Waiting to sync/);
});
