import type { Services } from '../services/types';
import { sendRequest, type ApiRequest, type ApiResult } from './http/sendRequest';
import type { SessionManager } from './session/SessionManager';
import { createClosableStorage, type ClosableStorage } from './storage/closableStorage';
import { createScopedStorage } from './storage/scopedStorage';

/** The `extra` argument of thunks, listeners and endpoints. */
export type StoreDependencies = {
  services: Services;
  sessionManager: SessionManager;
  /** The device storage of the store's user and team. */
  storage: ClosableStorage;
  /** Sends a request as the store's user and team. */
  sendRequest: (request: ApiRequest) => Promise<ApiResult>;
};

export function createStoreDependencies(services: Services, sessionManager: SessionManager): StoreDependencies {
  const scope = sessionManager.getScope();
  return {
    services,
    sessionManager,
    storage: createClosableStorage(createScopedStorage(services.storage, scope)),
    sendRequest: request =>
      scope ? sessionManager.sendAuthorizedRequest(scope, request) : sendRequest(services, request),
  };
}
