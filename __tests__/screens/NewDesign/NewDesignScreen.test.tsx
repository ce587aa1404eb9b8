import { DESIGN_TEMPLATES, MAX_NAME_LENGTH } from '@patiowright/core';
import { screen } from '@testing-library/react-native';
import { createClient, type SignUpOptions } from '../../../dev/apiClient';
import { setSectionWidth } from '../../support/designer';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp, restartApp, setAirplaneMode } from '../../support/phone';
import { findDesignCard, listDesigns, listVersionWidths } from '../../support/saving';
import { createUser } from '../../support/server';

async function openNewDesign(userOptions?: SignUpOptions) {
  const user = await createUser(userOptions);
  const phone = await renderApp(user);
  await screen.findByText(/^No designs yet/);
  await pressButton('New design');
  await screen.findByRole('heading', { name: 'Pick a layout' });
  return { user, phone };
}

async function startDesigning() {
  await pressButton('Start designing');
  await screen.findByText('Version 1 · Saved');
}

test('creates a design from a template, under the template’s name', async () => {
  const { user } = await openNewDesign();
  const template = DESIGN_TEMPLATES.find(({ id }) => id === 'courtyard');

  await pressControl('radio', 'U-shaped');
  await pressControl('radio', /^The courtyard, .*\$/);
  await startDesigning();

  expect(await listDesigns(user)).toMatchObject([{ name: 'The courtyard', spec: template?.spec }]);
});

test('creates a design with the chosen name, client and fuel', async () => {
  const { user } = await openNewDesign();
  const client = await createClient(user, { name: 'Lakeview residence' });

  await fillField('Name', ' Lakeview patio ');
  await pressButton('Client, No client');
  await pressControl('radio', /^Lakeview residence/);
  await pressControl('radio', 'Propane');
  await startDesigning();

  expect(await listDesigns(user)).toMatchObject([
    { name: 'Lakeview patio', client: { id: client.id }, spec: { fuelType: 'propane' } },
  ]);
});

test('describes the empty layout by its sections, without a price', async () => {
  await openNewDesign();

  expect(screen.getByRole('radio', { name: /^Empty, [^$]*2 bare sections$/ })).toBeChecked();
});

test('does not ask a homeowner for a client', async () => {
  await openNewDesign({ accountType: 'homeowner' });

  expect(screen.queryByText('Client')).not.toBeOnTheScreen();
});

test('shows an error at a name that is too long', async () => {
  await openNewDesign();

  await fillField('Name', 'x'.repeat(MAX_NAME_LENGTH + 1));
  await pressButton('Start designing');

  expect(await screen.findByText('Use 120 characters or fewer.')).toBeOnTheScreen();
});

test('asks before discarding a typed name', async () => {
  await openNewDesign();
  await fillField('Name', 'Lakeview patio');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('syncs a design that was created and edited offline, after a restart', async () => {
  const { user, phone } = await openNewDesign();
  await setAirplaneMode(phone, true);
  await pressButton('Start designing');
  await setSectionWidth('120');
  await pressButton('Save');
  await restartApp(phone);
  await findDesignCard('L-shaped kitchen', 'Waiting to sync');

  await setAirplaneMode(phone, false);

  await findDesignCard('L-shaped kitchen', 'Version 2');
  const [design] = await listDesigns(user);
  expect(await listVersionWidths(user, design.id)).toEqual([96, 120]);
});
