import { screen } from '@testing-library/react-native';
import { setAiConsent, setPlan } from '../../../../dev/apiClient';
import { LENGTHEN_CHANGE, LENGTHEN_REQUEST, renderAsk, sendAskRequest } from '../../../support/ask';
import { renderDesigner } from '../../../support/designer';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/phone';
import { createUser } from '../../../support/server';

const UPGRADE_SUBTITLE = 'Ask comes with Pro+.';

async function sendFirstRequest() {
  await renderDesigner({}, { plan: 'proPlus' });
  await pressButton('Ask');
  await sendAskRequest(LENGTHEN_REQUEST);
}

test('the first request asks for consent, naming the provider', async () => {
  await sendFirstRequest();

  expect(await screen.findByText(/our AI provider, Example AI/)).toBeOnTheScreen();
});

test('Allow sends the waiting request', async () => {
  await sendFirstRequest();

  await pressButton('Allow');

  expect(await screen.findByText(LENGTHEN_CHANGE)).toBeOnTheScreen();
});

test('Not now leaves the request unsent', async () => {
  await sendFirstRequest();

  await pressButton('Not now');

  expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue(LENGTHEN_REQUEST)).toBeOnTheScreen();
});

test('consent that was withdrawn on another phone is reported', async () => {
  const { user } = await renderAsk();
  await setAiConsent(user, false);

  await sendAskRequest(LENGTHEN_REQUEST);

  expect(await screen.findByText(/AI features are turned off/)).toBeOnTheScreen();
});

test('on Pro, Ask leads to Upgrade', async () => {
  await renderDesigner({}, { plan: 'pro' });

  await pressButton('Ask');

  expect(await screen.findByText(UPGRADE_SUBTITLE)).toBeOnTheScreen();
});

test('a plan that ends while Ask is open leads to Upgrade', async () => {
  const { user } = await renderAsk();
  await setPlan(user, 'pro');
  await sendAskRequest(LENGTHEN_REQUEST);

  await pressButton('Upgrade');

  expect(await screen.findByText(UPGRADE_SUBTITLE)).toBeOnTheScreen();
});

describe('"Describe it" on New design', () => {
  test('opens the new design with Ask', async () => {
    await renderApp(await createUser({ plan: 'proPlus' }));
    await screen.findByText(/^No designs yet/);
    await pressButton('New design');

    await pressButton('Describe it');

    expect(await screen.findByPlaceholderText('Describe the kitchen you’d like')).toBeOnTheScreen();
  });

  test('leads to Upgrade on Free', async () => {
    await renderApp(await createUser());
    await screen.findByText(/^No designs yet/);
    await pressButton('New design');

    await pressButton('Describe it');

    expect(await screen.findByText(UPGRADE_SUBTITLE)).toBeOnTheScreen();
  });
});
