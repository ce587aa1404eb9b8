import '../../support/nativeMocks';
import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createNativeSecretStorage } from '../../../src/services/native/secretStorage';

const service = 'com.patiowright.session';
const secretStorage = createNativeSecretStorage();

test('reads null from an empty keychain', async () => {
  await expect(secretStorage.readSecret()).resolves.toBeNull();
});

test('reads the stored secret', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValueOnce({ service, storage: 'keychain', username: 'session', password: 'tokens' });

  await expect(secretStorage.readSecret()).resolves.toBe('tokens');
});

test('writes a device-only item that is readable after the first unlock', async () => {
  await secretStorage.writeSecret('tokens');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'tokens', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain refuses a write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(secretStorage.writeSecret('tokens')).rejects.toThrow('Keychain write failed');
});

test('deletes the item of its own service', async () => {
  await secretStorage.deleteSecret();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
