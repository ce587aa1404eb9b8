import '../support/nativeMocks';
import { render, screen } from '@testing-library/react-native';
import { createUniqueEmail, readInbox } from '../../dev/apiClient';
import { fillField, pressButton } from '../support/interactions';
import { loadReleaseEntry } from '../support/releaseEntry';
import { SERVER_URL } from '../support/server';

const originalFetch = globalThis.fetch;

const { appName, RootComponent } = loadReleaseEntry();

test('registers the component that the native projects start', () => {
  expect(appName).toBe('Patiowright');
});

test('keeps the original fetch after Expo has loaded', () => {
  expect(globalThis.fetch).toBe(originalFetch);
});

test('boots to Sign in and requests a code from the configured server', async () => {
  const email = createUniqueEmail();
  render(<RootComponent />);

  await fillField('Email', email);
  await pressButton('Send code');

  expect(await screen.findByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
  expect(await readInbox(SERVER_URL, email)).toHaveLength(1);
});
