import { formatDate, type Me } from '@patiowright/core';
import { screen } from '@testing-library/react-native';
import { setAiConsent, signUpTeammate, submitFakePurchase } from '../../../dev/apiClient';
import { version } from '../../../package.json';
import { openAccountTab, renderAccount } from '../../support/account';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp, setAirplaneMode } from '../../support/phone';
import { createPricedDesign } from '../../support/quote';
import { chooseDesignAction, renderHome } from '../../support/saving';
import { createUser, SERVER_URL } from '../../support/server';

async function saveName(name: string) {
  await pressButton(/^Edit name/);
  await fillField('Your name', name);
  await pressButton('Save');
}

test('changes the name', async () => {
  await renderAccount(await createUser());

  await saveName('Pro tester');

  expect(await screen.findByText('Pro tester')).toBeOnTheScreen();
});

test('keeps a name that cannot be saved offline, with the reason', async () => {
  const phone = await renderAccount(await createUser());
  await setAirplaneMode(phone, true);

  await saveName('Pro tester');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Pro tester');
});

test('a homeowner has no team or company profile', async () => {
  await renderAccount(await createUser({ accountType: 'homeowner' }));

  expect(screen.queryByRole('button', { name: /^(Team|Company profile)$/ })).not.toBeOnTheScreen();
});

test('a homeowner who becomes a contractor gets the Clients tab', async () => {
  await renderAccount(await createUser({ accountType: 'homeowner' }));

  await pressButton('Account type');
  await pressControl('radio', 'Contractor');

  expect(await screen.findByRole('tab', { name: 'Clients' })).toBeOnTheScreen();
});

test('a change to Homeowner takes the markup out of the prices on Home', async () => {
  const { user } = await createPricedDesign({ settings: { markupPct: 10 } });
  await renderApp(user);
  await screen.findByText('$5,588');
  await openAccountTab();

  await pressButton('Account type');
  await pressControl('radio', 'Homeowner');
  await pressControl('tab', 'Designs');

  expect(await screen.findByText('$5,080')).toBeOnTheScreen();
});

test("a member cannot change the team's account type", async () => {
  await renderAccount(await signUpTeammate(await createUser()));

  expect(screen.getByText('Account type')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Account type' })).not.toBeOnTheScreen();
});

test('shows when the plan renews', async () => {
  const user = await createUser({ plan: 'pro' });

  await renderAccount(user);

  expect(screen.getByText(`Renews ${formatDate(String(user.team.planRenewsAt))}`)).toBeOnTheScreen();
});

test('shows when a canceled plan ends', async () => {
  const user = await createUser();
  await submitFakePurchase(user, 'pro', { renewalProductId: null, expiresAt: new Date(2099, 2, 15).toISOString() });

  await renderAccount(user);

  expect(screen.getByText('Ends Mar 15, 2099')).toBeOnTheScreen();
});

test('the plan leads to the Upgrade screen', async () => {
  await renderAccount(await createUser());

  await pressButton('Free plan');

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

test('withdraws the consent to AI features on the server', async () => {
  const user = await createUser();
  await setAiConsent(user, true);
  await renderAccount(user);

  await pressControl('switch', 'AI features');

  await screen.findByRole('switch', { name: 'AI features', checked: false });
  expect((await user.requestJson<Me>('GET', '/v1/me')).user.hasAiConsent).toBe(false);
});

test('turns AI features on only through the consent sheet', async () => {
  await renderAccount(await createUser());

  await pressControl('switch', 'AI features');
  await pressButton('Allow');

  expect(await screen.findByRole('switch', { name: 'AI features', checked: true })).toBeOnTheScreen();
});

test.each([
  ['Terms of Use', '/legal/terms'],
  ['Privacy Policy', '/legal/privacy'],
])('opens the %s', async (name, path) => {
  const phone = await renderAccount(await createUser());

  await pressControl('link', name);

  expect(phone.deviceLog.openedUrls).toEqual([SERVER_URL + path]);
});

test('opens the waiting saves', async () => {
  await renderAccount(await createUser());

  await pressButton('Waiting saves');

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

test("shows the app's version", async () => {
  await renderAccount(await createUser());

  expect(screen.getByText(`Patiowright ${version}`)).toBeOnTheScreen();
});

test('the Free plan’s design count includes a design that waits to sync', async () => {
  const { phone } = await renderHome(['Lakeview patio']);
  await setAirplaneMode(phone, true);
  await chooseDesignAction('Lakeview patio', 'Duplicate');

  await openAccountTab();

  expect(await screen.findByText('2 of 3 designs used')).toBeOnTheScreen();
});
