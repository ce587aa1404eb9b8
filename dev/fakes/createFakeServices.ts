import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { KeyValueStorage } from '../../src/services/storage';
import type { Services } from '../../src/services/types';
import { createFakeBilling } from './billing';
import { createLoggingServices } from './deviceLog';
import { createFakeGraphics } from './graphics';
import { FakePdfView } from './FakePdfView';
import { createFakeImagePicker } from './imagePicker';
import { createFakeNetwork } from './network';
import { createFakePermissions } from './permissions';
import { createFakeSecretStorage, createFakeStorage, createMemoryStorage } from './storage';

/** A phone without a device, for Jest and the preview. Each fake adds its own controls to the service. */
export function createFakeServices(apiBaseUrl: string, backingStorage: KeyValueStorage = createMemoryStorage()) {
  return {
    ...createLoggingServices(),
    apiBaseUrl,
    billing: createFakeBilling(),
    createUuid: (): string => crypto.randomUUID(),
    graphics: createFakeGraphics(),
    imagePicker: createFakeImagePicker(),
    network: createFakeNetwork(),
    PdfView: FakePdfView,
    permissions: createFakePermissions(),
    SafeAreaProvider,
    secretStorage: createFakeSecretStorage(backingStorage),
    storage: createFakeStorage(backingStorage),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
