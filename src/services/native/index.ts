import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../types';
import { createNativeBilling } from './billing';
import { createNativeCrashReporter } from './crashReporter';
import { createNativeFileSharing } from './fileSharing';
import { createNativeGraphics } from './graphics';
import { createNativeHaptics } from './haptics';
import { createNativeImagePicker } from './imagePicker';
import { NativePdfView } from './NativePdfView';
import { createNativeNetwork } from './network';
import { createNativePermissions } from './permissions';
import { createNativeSecretStorage } from './secretStorage';
import { createNativeStorage } from './storage';

export function createNativeServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    billing: createNativeBilling(),
    crashReporter: createNativeCrashReporter(),
    createUuid: randomUUID,
    fileSharing: createNativeFileSharing(),
    graphics: createNativeGraphics(),
    haptics: createNativeHaptics(),
    imagePicker: createNativeImagePicker(),
    network: createNativeNetwork(),
    openUrl: url => Linking.openURL(url),
    PdfView: NativePdfView,
    permissions: createNativePermissions(),
    SafeAreaProvider,
    secretStorage: createNativeSecretStorage(),
    storage: createNativeStorage(),
  };
}
