import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createClient, createDesign, updateQuoteSettings } from '../../../dev/apiClient';
import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { failRequests, restoreNetwork, transformNextCatalog } from '../../support/network';
import { createPhone, launchApp, renderApp, returnFromBackground, setAirplaneMode } from '../../support/phone';
import { chooseDesignAction, deleteDesignOnServer, findDesignCard, renderHome } from '../../support/saving';
import { createUser } from '../../support/server';

const PAGE_SIZE = 20;

async function expectListedNames(expectedNames: string[]) {
  const getListedNames = () =>
    screen.queryAllByLabelText(/^Options for /).map(button => button.props.accessibilityLabel);
  await waitFor(() => expect(getListedNames()).toEqual(expectedNames.map(name => `Options for ${name}`)));
}

function fireListEvent(eventName: 'refresh' | 'endReached') {
  fireEvent(screen.getAllByLabelText(/^Options for /)[0], eventName);
}

/** Launches the app for a team whose oldest design is not on the list's first page. */
async function renderHomeWithTwoPages() {
  const user = await createUser({ plan: 'pro' });
  await createDesign(user, { name: 'Oldest design' });
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => createDesign(user)));
  const phone = await renderApp(user);
  await screen.findAllByLabelText(/^Options for /);
  return phone;
}

test('shows a design’s price with its markup', async () => {
  const user = await createUser();
  const design = await createDesign(user);
  await updateQuoteSettings(user, design.id, { markupPct: 25 });

  await renderApp(user);

  expect(await screen.findByText('$6,350')).toBeOnTheScreen();
});

test('offers Retry when the list fails to load', async () => {
  const user = await createUser();
  await createDesign(user, { name: 'Lakeview patio' });
  const phone = await createPhone(user);
  failRequests(phone, '/designs');
  await launchApp(phone);
  await screen.findByRole('button', { name: 'Retry' });
  restoreNetwork(phone);

  await pressButton('Retry');

  await expectListedNames(['Lakeview patio']);
});

test('shows a teammate’s additions and deletions after a pull to refresh', async () => {
  const { user, designs } = await renderHome(['Lakeview patio']);
  await createDesign(user, { name: 'Poolside bar' });
  await deleteDesignOnServer(user, designs[0].id);

  fireListEvent('refresh');

  await expectListedNames(['Poolside bar']);
});

test('lists a design whose product is newer than the phone’s catalog', async () => {
  const user = await createUser();
  await createDesign(user, { name: 'Lakeview patio', spec: FURNISHED_L_SPEC });
  const phone = await createPhone(user);
  transformNextCatalog(phone, products => products.filter(product => product.category !== 'sink'));

  await launchApp(phone);

  expect(await findDesignCard('Lakeview patio')).toBeOnTheScreen();
});

test('searches the designs that are not loaded yet', async () => {
  await renderHomeWithTwoPages();

  await fillField('Search designs', 'oldest');

  await expectListedNames(['Oldest design']);
});

test('loads the next page at the end of the list', async () => {
  const phone = await renderHomeWithTwoPages();
  // Without the server's search, only the second page can deliver the design.
  failRequests(phone, 'search=');

  fireListEvent('endReached');
  await fillField('Search designs', 'oldest');

  await expectListedNames(['Oldest design']);
});

test('searches without a connection', async () => {
  const { phone } = await renderHome(['Lakeview patio', 'Poolside bar']);
  await setAirplaneMode(phone, true);

  await fillField('Search designs', 'POOL');

  await expectListedNames(['Poolside bar']);
});

test('leads from a search without results back to all designs', async () => {
  await renderHome(['Lakeview patio']);
  await fillField('Search designs', 'pergola');

  await pressButton('Show all designs');

  await expectListedNames(['Lakeview patio']);
});

test('filters by client', async () => {
  const { user } = await renderHome(['Poolside bar']);
  const client = await createClient(user, { name: 'Lakeview residence' });
  await createDesign(user, { name: 'Lakeview patio', clientId: client.id });

  await pressButton('All clients');
  await pressControl('radio', /^Lakeview residence/);

  await expectListedNames(['Lakeview patio']);
});

test('the client filter ends when its client is deleted', async () => {
  const { user } = await renderHome(['Poolside bar']);
  const client = await createClient(user, { name: 'Lakeview residence' });
  await pressButton('All clients');
  await pressControl('radio', /^Lakeview residence/);

  await user.requestJson('DELETE', `/v1/clients/${client.id}`);
  await returnFromBackground();

  expect(await screen.findByRole('button', { name: 'All clients' })).toBeOnTheScreen();
});

test('the client filter ends when the account changes to Homeowner', async () => {
  const { user } = await renderHome(['Poolside bar']);
  await createClient(user, { name: 'Lakeview residence' });
  await pressButton('All clients');
  await pressControl('radio', /^Lakeview residence/);

  await pressControl('tab', /^Account/);
  await pressButton('Account type');
  await pressControl('radio', 'Homeowner');
  await pressControl('tab', 'Designs');

  await expectListedNames(['Poolside bar']);
});

test('shows how many designs of the Free plan are used', async () => {
  await renderHome(['Lakeview patio', 'Poolside bar']);

  expect(screen.getByText('2 of 3 designs')).toBeOnTheScreen();
});

test('locks New design at the limit of the Free plan', async () => {
  await renderHome(['Design A', 'Design B', 'Design C']);

  expect(screen.getByRole('button', { name: 'New design' })).toHaveProp('accessibilityHint', 'Needs an upgrade');
});

test('says that nothing matches once the only search result is renamed', async () => {
  await renderHomeWithTwoPages();
  await fillField('Search designs', 'Oldest');
  await chooseDesignAction('Oldest design', 'Rename');

  await fillField('Name', 'Poolside bar');
  await pressButton('Save name');

  expect(await screen.findByText('No matching designs')).toBeOnTheScreen();
});
