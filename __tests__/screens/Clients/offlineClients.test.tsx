import { screen } from '@testing-library/react-native';
import { openAccountTab } from '../../support/account';
import { listClients, openClient, renderClients } from '../../support/clients';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { buildErrorResponse, interceptNextRequest } from '../../support/network';
import { restartApp, setAirplaneMode } from '../../support/phone';
import { findDesignCard, listDesigns } from '../../support/saving';

const REJECTION = { code: 'invalidRequest', fieldErrors: [{ path: 'name', message: 'Use a shorter name.' }] };

/** Ends on the screen of the new client, "Hillside residence". */
async function createClientOffline(existingNames: string[] = []) {
  const rendered = await renderClients(existingNames.map(name => ({ name })));
  await screen.findByText(existingNames[0] ?? 'No clients yet');
  await setAirplaneMode(rendered.phone, true);
  await pressButton('New client');
  await fillField('Name', 'Hillside residence');
  await pressButton('Save client');
  await screen.findByRole('heading', { name: 'Hillside residence' });
  return rendered;
}

/** Ends on the client's screen, which lists the design "L-shaped kitchen". */
async function createClientAndDesignOffline() {
  const rendered = await createClientOffline();
  await pressButton('New design');
  await pressButton('Start designing');
  await screen.findByRole('button', { name: 'Quote' });
  await pressButton('Back');
  await screen.findByRole('heading', { name: 'Hillside residence' });
  return rendered;
}

async function renderRejectedClient() {
  const rendered = await createClientAndDesignOffline();
  interceptNextRequest(rendered.phone, '/v1/clients', async () => buildErrorResponse(400, REJECTION));
  await setAirplaneMode(rendered.phone, false);
  await screen.findByText('“Hillside residence” wasn’t saved. Use a shorter name.');
  return rendered;
}

describe('a client that was created offline', () => {
  test('is listed by name, and marked, after a restart', async () => {
    const { phone } = await createClientOffline(['Cedar Court HOA', 'Oak Hollow']);

    await restartApp(phone);
    await pressControl('tab', 'Clients');

    const [, secondCard] = await screen.findAllByRole('button', { name: /, 0 designs/ });
    expect(secondCard).toHaveAccessibleName('Hillside residence, 0 designs, Waiting to sync');
  });

  test('is counted by the offline banner', async () => {
    await createClientOffline();

    expect(screen.getByText('Offline. 1 save waiting.')).toBeOnTheScreen();
  });

  test('is counted by the warning before signing out', async () => {
    await createClientAndDesignOffline();
    await pressButton('Back');
    await openAccountTab();

    await pressButton('Sign out');

    expect(screen.getByText(/^Changes to 1 design and 1 client are only on this device/)).toBeOnTheScreen();
  });

  test('leaves Waiting saves once it has synced', async () => {
    const { user, phone } = await createClientOffline();
    await pressButton('View');
    await screen.findByText('Waiting for a connection');

    await setAirplaneMode(phone, false);

    await screen.findByText('Everything is saved');
    expect(await listClients(user)).toMatchObject([{ name: 'Hillside residence' }]);
  });

  test('stays linked to its design through a restart and the sync', async () => {
    const { user, phone } = await createClientAndDesignOffline();
    await restartApp(phone);

    await setAirplaneMode(phone, false);

    await findDesignCard('L-shaped kitchen', 'Version 1');
    expect(await listDesigns(user)).toMatchObject([{ client: { name: 'Hillside residence' } }]);
  });

  test('can be renamed, on its design too', async () => {
    await createClientAndDesignOffline();

    await pressButton('Edit');
    await fillField('Name', 'Hilltop residence');
    await pressButton('Save client');

    expect(await findDesignCard('L-shaped kitchen, Hilltop residence')).toBeOnTheScreen();
  });

  test('can be deleted, which leaves its design to sync unlinked', async () => {
    const { user, phone } = await createClientAndDesignOffline();

    await pressButton('Delete client');
    await pressButton('Delete');
    await pressControl('tab', 'Designs');
    await setAirplaneMode(phone, false);

    await findDesignCard('L-shaped kitchen', 'Version 1');
    expect(await listClients(user)).toEqual([]);
  });

  test('can filter the designs', async () => {
    await createClientAndDesignOffline();
    await pressButton('Back');
    await pressControl('tab', 'Designs');

    await pressButton('All clients');
    await pressControl('radio', 'Hillside residence');

    expect(screen.queryByText('All clients')).not.toBeOnTheScreen();
  });
});

describe('a client that the server rejects', () => {
  test('stays on the phone with its design', async () => {
    const { phone } = await renderRejectedClient();
    await setAirplaneMode(phone, true);

    await restartApp(phone);
    await pressControl('tab', 'Clients');
    await openClient('Hillside residence');

    expect(await findDesignCard('L-shaped kitchen', 'Waiting to sync')).toBeOnTheScreen();
  });

  test('syncs with its design once it is corrected', async () => {
    const { user } = await renderRejectedClient();

    await pressButton('Fix');
    await fillField('Name', 'Hillside');
    await pressButton('Save client');

    await findDesignCard('L-shaped kitchen', 'Version 1');
    expect(await listDesigns(user)).toMatchObject([{ client: { name: 'Hillside' } }]);
  });
});
