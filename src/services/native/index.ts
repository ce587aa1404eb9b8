import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../types';
import { createNativeAr } from './ar/createNativeAr';
import { createNativeBilling } from './billing';
import { createNativeCrashReporter } from './crashReporter';
import { createNativeFileSharing } from './fileSharing';
import { createNativeGraphics } from './graphics';
import { createNativeHaptics } from './haptics';
import { createNativeImagePicker } from './imagePicker';
import { createNativeLinks } from './links';
import { NativeCheckoutView } from './NativeCheckoutView';
import { NativePdfView } from './NativePdfView';
import { createNativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { createNativePermissions } from './permissions';
import { createNativePush } from './push';
import { createNativeSecretStorage } from './secretStorage';
import { createNativeSpeech } from './speech';
import { createNativeStorage } from './storage';

export function createNativeServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    ar: createNativeAr(),
    billing: createNativeBilling(),
    CheckoutView: NativeCheckoutView,
    crashReporter: createNativeCrashReporter(),
    createUuid: randomUUID,
    fileSharing: createNativeFileSharing(),
    graphics: createNativeGraphics(),
    haptics: createNativeHaptics(),
    imagePicker: createNativeImagePicker(),
    links: createNativeLinks(),
    network: createNativeNetwork(),
    notifications: createNativeNotifications(),
    openUrl: url => Linking.openURL(url),
    PdfView: NativePdfView,
    permissions: createNativePermissions(),
    push: createNativePush(),
    SafeAreaProvider,
    secretStorage: createNativeSecretStorage(),
    speech: createNativeSpeech(),
    storage: createNativeStorage(),
  };
}
