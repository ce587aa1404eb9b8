import '../support/nativeMocks';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import { buildSession } from '../../dev/fakes/session';
import { createUser, SERVER_URL } from '../support/server';

const fetchSpy = jest.spyOn(globalThis, 'fetch');

function loadReleaseEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  process.env.EXPO_PUBLIC_API_URL = SERVER_URL;
  jest.requireActual('../../index');
  const [[appName, getRootComponent]] = registerComponent.mock.calls;
  return { appName, RootComponent: getRootComponent() };
}

const { appName, RootComponent } = loadReleaseEntry();

test('registers the component that the native projects start', () => {
  expect(appName).toBe('Patiowright');
});

test("keeps React Native's fetch after Expo has loaded", () => {
  expect(globalThis.fetch).toBe(fetchSpy);
});

test('boots to Home with the session from the keychain', async () => {
  const password = JSON.stringify(buildSession(await createUser()));
  jest.mocked(getGenericPassword).mockResolvedValueOnce({ service: '', storage: 'keychain', username: '', password });

  render(<RootComponent />);

  await screen.findAllByRole('heading');
  await waitFor(() => expect(fetchSpy).toHaveBeenCalledWith(`${SERVER_URL}/v1/me`, expect.anything()));
});
