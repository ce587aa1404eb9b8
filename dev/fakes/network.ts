import type { Network, UploadRequest } from '../../src/services/network';
import { createObservable, type Observable } from './observable';

/** Decides the outcome of a request: call `forwardRequest` to reach the server, and throw to lose the reply. */
export type RequestInterceptor = (request: Request, forwardRequest: () => Promise<Response>) => Promise<Response>;

export type FakeNetwork = Network & {
  isConnected: Observable<boolean>;
  interceptor: Observable<RequestInterceptor | null>;
};

/** A network that reaches the real server, unless it is disconnected or intercepted. */
export function createFakeNetwork(): FakeNetwork {
  const isConnected = createObservable(true);
  const interceptor = createObservable<RequestInterceptor | null>(null);

  const fetchIfConnected: typeof fetch = async (input, init) => {
    if (!isConnected.getValue()) {
      throw new TypeError('Network request failed');
    }
    const forwardRequest = () => fetch(input, init);
    const interceptRequest = interceptor.getValue();
    return interceptRequest ? interceptRequest(new Request(input, init), forwardRequest) : forwardRequest();
  };

  return {
    isConnected,
    interceptor,
    fetch: fetchIfConnected,
    upload: async request => {
      const { url, method, headers, signal } = request;
      const response = await fetchIfConnected(url, { method, headers, signal, body: await buildFormData(request) });
      request.onProgress(1);
      return { status: response.status, bodyText: await response.text() };
    },
    subscribeToConnectivity: listener => {
      listener(isConnected.getValue());
      return isConnected.subscribe(listener);
    },
  };
}

async function buildFormData({ fields, files }: UploadRequest): Promise<FormData> {
  const formData = new FormData();
  for (const [fieldName, value] of Object.entries(fields)) {
    formData.append(fieldName, value);
  }
  for (const [fieldName, file] of Object.entries(files)) {
    const fileResponse = await fetch(file.uri);
    formData.append(fieldName, await fileResponse.blob(), file.name);
  }
  return formData;
}
