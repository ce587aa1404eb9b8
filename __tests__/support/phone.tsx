import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import type { ApiUser } from '../../dev/apiClient';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { buildSession } from '../../dev/fakes/session';
import { App } from '../../src/App';
import { writeSession } from '../../src/store/session/storedSession';
import { SERVER_URL } from './server';

/** Returns the services of a new phone, on which `user`, if given, is signed in. */
export async function createPhone(user?: ApiUser) {
  const phone = createFakeServices(SERVER_URL);
  if (user) {
    await writeSession(phone.secretStorage, buildSession(user));
  }
  return phone;
}

export async function launchApp(phone: FakeServices) {
  render(<App services={phone} />);
  await screen.findAllByRole('heading');
}

/** Launches the app on a new phone and waits for its first screen: Home for a `user`, or else Sign in. */
export async function renderApp(user?: ApiUser) {
  const phone = await createPhone(user);
  await launchApp(phone);
  return phone;
}

export async function restartApp(phone: FakeServices) {
  screen.unmount();
  await launchApp(phone);
}

export async function setAirplaneMode(phone: FakeServices, isOn: boolean) {
  await act(async () => phone.network.isConnected.setValue(!isOn));
}

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function changeAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach(listener => listener(appState)));
}

export async function returnFromBackground() {
  await changeAppState('background');
  await changeAppState('active');
}
