import type { KeyValueStorage } from '../../services/storage';
import type { AccountScope } from '../session/storedSession';

/** Returns a view of `storage` that holds only the keys that start with `prefix`, without that prefix. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    getString: key => storage.getString(prefix + key),
    set: (key, value) => storage.set(prefix + key, value),
    remove: key => storage.remove(prefix + key),
    getAllKeys: () =>
      storage
        .getAllKeys()
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export function getScopeKey(scope: AccountScope | null): string {
  return scope ? `${scope.userId}/${scope.teamId}/` : 'signed-out/';
}

export function createScopedStorage(storage: KeyValueStorage, scope: AccountScope | null): KeyValueStorage {
  return createPrefixedStorage(storage, getScopeKey(scope));
}

/** Removes the data of every scope of the user. */
export function removeUserData(storage: KeyValueStorage, userId: string): void {
  const userStorage = createPrefixedStorage(storage, `${userId}/`);
  userStorage.getAllKeys().forEach(key => userStorage.remove(key));
}
