import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { SERVER_URL } from './server';

/** Evaluates index.js against the test server, and returns what it registers. Import nativeMocks first. */
export function loadReleaseEntry(): { appName: string; RootComponent: ComponentType } {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  process.env.EXPO_PUBLIC_API_URL = SERVER_URL;
  jest.requireActual('../../index');
  const [[appName, getRootComponent]] = registerComponent.mock.calls;
  return { appName, RootComponent: getRootComponent() };
}
