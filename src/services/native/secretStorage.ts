import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStorage } from '../storage';

const KEYCHAIN_SERVICE = 'com.patiowright.session';
const KEYCHAIN_ACCOUNT = 'session';

async function readSecret(): Promise<string | null> {
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  return credentials ? credentials.password : null;
}

async function writeSecret(secret: string): Promise<void> {
  const result = await setGenericPassword(KEYCHAIN_ACCOUNT, secret, {
    service: KEYCHAIN_SERVICE,
    // A notification can launch the app on a locked phone, and a backup must not carry the session to another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`Keychain write failed: service=${KEYCHAIN_SERVICE}`);
  }
}

async function deleteSecret(): Promise<void> {
  await resetGenericPassword({ service: KEYCHAIN_SERVICE });
}

export function createNativeSecretStorage(): SecretStorage {
  return { readSecret, writeSecret, deleteSecret };
}
