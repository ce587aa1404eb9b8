import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../storage';

export function createNativeStorage(): KeyValueStorage {
  // By default MMKV discards the whole file after a failed checksum, which would lose every draft and queued save.
  return createMMKV({ id: 'patiowright', recoveryStrategy: 'recover-on-error' });
}
