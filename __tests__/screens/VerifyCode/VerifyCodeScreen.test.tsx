import { act, screen, userEvent } from '@testing-library/react-native';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { createUniqueEmail, getIncorrectCode, readSignInCode, signInUser } from '../../../dev/apiClient';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { REQUEST_TIMEOUT_MS, RESEND_CODE_DELAY_SECONDS } from '../../../src/constants/timeouts';
import { fillField, pressButton } from '../../support/interactions';
import { failRequests, restoreNetwork, stallRequests } from '../../support/network';
import { renderApp } from '../../support/phone';
import { SERVER_URL } from '../../support/server';
import { enterEmailedCode, requestCode } from '../../support/signIn';

// The clock runs in real time for the HTTP requests, and a test can also move it forward.
jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
});

// Otherwise each poll of a findBy query advances the fake clock, which times out the app's pending requests.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

async function openCodeScreen(): Promise<{ phone: FakeServices; email: string; code: string }> {
  const email = createUniqueEmail();
  const phone = await renderApp();
  await requestCode(email);
  return { phone, email, code: await readSignInCode(SERVER_URL, email) };
}

const advanceClock = (durationMs: number) => act(async () => jest.advanceTimersByTime(durationMs));
const findOnboardingScreen = () => screen.findByLabelText('Your name');

test('signs in as soon as a code is pasted, ignoring the text around its digits', async () => {
  const { code } = await openCodeScreen();

  await fillField('Sign-in code', `Code: ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await findOnboardingScreen()).toBeOnTheScreen();
});

test('says that a wrong code is wrong, and keeps it', async () => {
  const { code } = await openCodeScreen();

  await fillField('Sign-in code', getIncorrectCode(code));

  expect(await screen.findByRole('alert', { name: /isn’t right/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(getIncorrectCode(code));
});

test('starts a new code when the user keeps typing after a wrong one', async () => {
  const { code } = await openCodeScreen();
  await fillField('Sign-in code', getIncorrectCode(code));
  await screen.findByRole('alert');

  await userEvent.type(screen.getByLabelText('Sign-in code'), code);

  expect(await findOnboardingScreen()).toBeOnTheScreen();
});

test('offers a new code at once when the code has expired', async () => {
  const { email, code } = await openCodeScreen();
  await signInUser(SERVER_URL, email);

  await fillField('Sign-in code', code);

  expect(await screen.findByRole('alert', { name: /has expired/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('counts down instead of offering a new code right after sending one', async () => {
  await openCodeScreen();

  expect(screen.getByText(/^Send a new code in \d+s$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
});

test('signs in with a new code requested after the countdown', async () => {
  const { email } = await openCodeScreen();
  await advanceClock(secondsToMilliseconds(RESEND_CODE_DELAY_SECONDS));

  await pressButton('Send a new code');
  await screen.findByText('We sent you a new code.');
  await enterEmailedCode(email);

  expect(await findOnboardingScreen()).toBeOnTheScreen();
});

test('retries the same code after the request times out', async () => {
  const { phone, code } = await openCodeScreen();
  stallRequests(phone);
  await fillField('Sign-in code', code);
  await screen.findByRole('button', { name: 'Sign in', busy: true });
  await advanceClock(REQUEST_TIMEOUT_MS);

  restoreNetwork(phone);
  await pressButton('Retry');

  expect(await findOnboardingScreen()).toBeOnTheScreen();
});

test('retries after the code was accepted but the account failed to load', async () => {
  const { phone, code } = await openCodeScreen();
  failRequests(phone, '/v1/me');
  await fillField('Sign-in code', code);
  await screen.findByRole('alert');

  restoreNetwork(phone);
  await pressButton('Sign in');

  expect(await findOnboardingScreen()).toBeOnTheScreen();
});
