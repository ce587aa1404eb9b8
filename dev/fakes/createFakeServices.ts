import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { KeyValueStorage } from '../../src/services/storage';
import type { Services } from '../../src/services/types';
import { createFakeAr } from './ar';
import { createFakeBilling } from './billing';
import { createLoggingServices } from './deviceLog';
import { FakeCheckoutView } from './FakeCheckoutView';
import { createFakeGraphics } from './graphics';
import { FakePdfView } from './FakePdfView';
import { createFakeImagePicker } from './imagePicker';
import { createFakeLinkSource } from './links';
import { createFakeNetwork } from './network';
import { createFakePermissions } from './permissions';
import { createFakeNotifications, createFakePush } from './push';
import { createFakeSpeech } from './speech';
import { createFakeSecretStorage, createFakeStorage, createMemoryStorage } from './storage';

/** A phone without a device, for Jest and the preview. Each fake adds its own controls to the service. */
export function createFakeServices(apiBaseUrl: string, backingStorage: KeyValueStorage = createMemoryStorage()) {
  const secretStorage = createFakeSecretStorage(backingStorage);
  return {
    ...createLoggingServices(),
    apiBaseUrl,
    ar: createFakeAr(),
    billing: createFakeBilling({ apiBaseUrl, secretStorage }),
    CheckoutView: FakeCheckoutView,
    createUuid: (): string => crypto.randomUUID(),
    graphics: createFakeGraphics(),
    imagePicker: createFakeImagePicker(),
    links: createFakeLinkSource(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    PdfView: FakePdfView,
    permissions: createFakePermissions(),
    push: createFakePush(apiBaseUrl, () => crypto.randomUUID()),
    SafeAreaProvider,
    secretStorage,
    speech: createFakeSpeech(),
    storage: createFakeStorage(backingStorage),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
