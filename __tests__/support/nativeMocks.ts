// Replaces every library that needs a device. Import this module before an adapter or an entry point.
import { Linking, NativeModules } from 'react-native';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(() => jest.fn()),
}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(() => jest.fn()),
  configure: jest.fn(),
}));
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{ name: '[DEFAULT]' }]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({})),
  recordError: jest.fn(),
}));
jest.mock('@react-native-firebase/messaging', () => ({
  deleteToken: jest.fn(async () => undefined),
  getInitialNotification: jest.fn(async () => null),
  getMessaging: jest.fn(() => ({})),
  getToken: jest.fn(async () => 'device-token'),
  onMessage: jest.fn(() => jest.fn()),
  onNotificationOpenedApp: jest.fn(() => jest.fn()),
  onTokenRefresh: jest.fn(() => jest.fn()),
  setBackgroundMessageHandler: jest.fn(),
}));
jest.mock('@reactvision/react-viro', () => ({
  isARSupportedOnDevice: jest.fn(async () => ({ isARSupported: true })),
  ViroARScene: jest.fn(({ children }) => children),
  ViroARSceneNavigator: jest.fn(({ initialScene }) => jest.requireActual('react').createElement(initialScene.scene)),
  ViroDirectionalLight: jest.fn(() => null),
  ViroGeometry: jest.fn(() => null),
  ViroLightingEnvironment: jest.fn(() => null),
  ViroMaterials: { createMaterials: jest.fn() },
  ViroNode: jest.fn(({ children }) => children),
  ViroTrackingStateConstants: { TRACKING_UNAVAILABLE: 1, TRACKING_LIMITED: 2, TRACKING_NORMAL: 3 },
}));

// Like the real package, this one overwrites fetch with an implementation that the app cannot use.
jest.mock('expo', () => {
  globalThis.fetch = () => Promise.reject(new ReferenceError('ReadableStream is not defined'));
  return {};
});
jest.mock('expo/virtual/env', () => ({ env: process.env }));
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(async () => undefined),
  useAudioRecorder: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-gl', () => ({ GLView: { takeSnapshotAsync: jest.fn() } }));
jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    abort: jest.fn(),
    addListener: jest.fn(),
    isRecognitionAvailable: jest.fn(() => true),
    start: jest.fn(),
    stop: jest.fn(),
  },
}));

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain'),
  getGenericPassword: jest.fn(async () => false),
  resetGenericPassword: jest.fn(async () => true),
  setGenericPassword: jest.fn(async () => ({ storage: 'keychain' })),
}));
// Under Jest, react-native-mmkv uses its own in-memory store, but still imports this package.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

// React Native's own mock returns no promise.
jest.mocked(Linking.getInitialURL).mockResolvedValue(null);

// react-native-keychain, whose real enums the mock above keeps, requires this module at import.
NativeModules.RNKeychainManager = {};

NativeModules.NativeBilling = {
  buyProduct: jest.fn(),
  finishPurchase: jest.fn(async () => undefined),
  getCurrentPurchases: jest.fn(async () => []),
  getProducts: jest.fn(async () => []),
  getUnfinishedPurchases: jest.fn(async () => []),
  onPurchaseUpdated: jest.fn(() => ({ remove: jest.fn() })),
  openSubscriptionManagement: jest.fn(async () => undefined),
  restorePurchases: jest.fn(async () => []),
  startPurchaseUpdates: jest.fn(),
};

afterEach(() => {
  jest.clearAllMocks();
});
