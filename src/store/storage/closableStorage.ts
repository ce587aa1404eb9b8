import type { KeyValueStorage } from '../../services/storage';

/** After `close`, `set` has no effect. */
export type ClosableStorage = KeyValueStorage & { close: () => void };

export function createClosableStorage(storage: KeyValueStorage): ClosableStorage {
  let isClosed = false;
  return {
    ...storage,
    set(key, value) {
      if (!isClosed) {
        storage.set(key, value);
      }
    },
    close() {
      isClosed = true;
    },
  };
}
