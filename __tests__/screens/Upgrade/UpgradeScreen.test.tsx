import { screen } from '@testing-library/react-native';
import { signUpTeammate, submitFakePurchase, type FakePurchaseOptions } from '../../../dev/apiClient';
import { launchUpgrade, openUpgrade } from '../../support/billing';
import { pressButton, pressControl } from '../../support/interactions';
import { failRequests } from '../../support/network';
import { renderApp, setAirplaneMode } from '../../support/phone';
import { createUser } from '../../support/server';

async function launchAsSubscriber(options?: FakePurchaseOptions) {
  const user = await createUser();
  await submitFakePurchase(user, 'pro', { expiresAt: new Date(2099, 1, 8).toISOString(), ...options });
  return launchUpgrade(user);
}

test("shows the store's prices and the automatic renewal", async () => {
  await launchUpgrade(await createUser());

  expect(await screen.findByRole('radio', { name: /^Pro, \$19\.99 a month/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Pro\+, \$49\.99 a month/ })).not.toBeChecked();
  expect(screen.getByText('Renews monthly until you cancel.')).toBeOnTheScreen();
});

test('offers no purchase while the prices load', async () => {
  const phone = await renderApp(await createUser());
  phone.billing.getProducts = () => new Promise(() => {});

  await openUpgrade();

  expect(screen.getAllByRole('progressbar', { name: 'Loading the price' })).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeDisabled();
});

test('loads the prices on Retry after the store was unavailable', async () => {
  const phone = await renderApp(await createUser());
  phone.billing.isAvailable.setValue(false);
  await openUpgrade();
  await screen.findByText('We couldn’t get prices from the App Store.');
  phone.billing.isAvailable.setValue(true);

  await pressButton('Retry');

  expect(await screen.findByText('$19.99')).toBeOnTheScreen();
});

test('says so when the server fails', async () => {
  const phone = await renderApp(await createUser());
  failRequests(phone, '/billing');

  await openUpgrade();

  expect(await screen.findByText('We couldn’t load prices.')).toBeOnTheScreen();
});

test('offers no purchase offline', async () => {
  const phone = await launchUpgrade(await createUser());

  await setAirplaneMode(phone, true);

  expect(screen.getByText('Connect to see prices and change your plan.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeDisabled();
});

test.each<[string, FakePurchaseOptions]>([
  ['Renews Feb 8, 2099', {}],
  ['Ends Feb 8, 2099', { renewalProductId: null }],
  ['Payment due by Feb 8, 2099', { status: 'gracePeriod' }],
])('shows "%s" on the current plan', async (expectedText, options) => {
  await launchAsSubscriber(options);

  expect(
    await screen.findByRole('radio', { name: new RegExp(`^Pro, .*Current plan, ${expectedText}`) }),
  ).toBeOnTheScreen();
});

test.each([
  ['link', 'Manage or cancel'],
  ['button', 'Update payment'],
])("opens the store's subscription settings from the %s %s", async (role, name) => {
  const phone = await launchAsSubscriber({ status: 'gracePeriod' });
  const openManagement = jest.spyOn(phone.billing, 'openSubscriptionManagement');

  await pressControl(role, name);

  expect(openManagement).toHaveBeenCalledTimes(1);
});

test('refers a member to an admin', async () => {
  await launchUpgrade(await signUpTeammate(await createUser()));

  expect(screen.getByText('Ask a team admin to change the plan.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Upgrade to|Restore)/ })).not.toBeOnTheScreen();
});

test('offers no purchase to a team that pays the other store', async () => {
  await launchAsSubscriber({ store: 'googlePlay' });

  expect(await screen.findByText(/billed by another app store/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Upgrade to/ })).not.toBeOnTheScreen();
});

test('selects the current plan while its payment is due', async () => {
  await launchAsSubscriber({ status: 'gracePeriod' });

  expect(await screen.findByRole('radio', { name: /^Pro, .*Payment due/ })).toBeChecked();
});
