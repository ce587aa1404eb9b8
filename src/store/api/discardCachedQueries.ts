import { STORAGE_KEY_PREFIXES } from '../../constants/storageKeys';
import { OPTIONAL_REQUEST_TIMEOUT_MS } from '../../constants/timeouts';
import type { Services } from '../../services/types';
import { sendRequest } from '../http/sendRequest';

/** Removes the stored query results, unless the server is unreachable and the app needs them to start. */
export async function discardCachedQueries(services: Services): Promise<void> {
  const { error } = await sendRequest(services, { path: '/health', timeoutMs: OPTIONAL_REQUEST_TIMEOUT_MS });
  if (!error) {
    const queryKeys = services.storage.getAllKeys().filter(key => key.includes(`/${STORAGE_KEY_PREFIXES.cachedQuery}`));
    queryKeys.forEach(key => services.storage.remove(key));
  }
}
