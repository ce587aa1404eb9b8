import type { KeyValueStorage, SecretStorage } from '../../src/services/storage';
import { createObservable, type Observable } from './observable';

export const SECRET_KEY = 'secret';

export type FakeStorage = KeyValueStorage & { isFull: Observable<boolean> };

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

export function createFakeStorage(backingStorage: KeyValueStorage): FakeStorage {
  const isFull = createObservable(false);
  return {
    ...backingStorage,
    isFull,
    set: (key, value) => {
      if (isFull.getValue()) {
        throw new Error(`Storage is full: key=${key}`);
      }
      backingStorage.set(key, value);
    },
  };
}

export function createFakeSecretStorage(backingStorage: KeyValueStorage): SecretStorage {
  return {
    readSecret: async () => backingStorage.getString(SECRET_KEY) ?? null,
    writeSecret: async secret => backingStorage.set(SECRET_KEY, secret),
    deleteSecret: async () => backingStorage.remove(SECRET_KEY),
  };
}
