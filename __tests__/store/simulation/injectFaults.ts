import type { FakeNetwork, RequestInterceptor } from '../../../dev/fakes/network';
import { buildErrorResponse } from '../../support/network';

export type NetworkFault = 'none' | 'dropRequest' | 'dropReply' | 'expireToken';

/** Applies the next fault to each request. Returns the function that disconnects and awaits the requests in flight. */
export function injectFaults(network: FakeNetwork, getNextFault: () => NetworkFault): () => Promise<unknown> {
  const responses: Promise<Response>[] = [];

  const applyNextFault: RequestInterceptor = async (request, forwardRequest) => {
    const fault = getNextFault();
    if (fault === 'expireToken' && request.headers.has('Authorization')) {
      return buildErrorResponse(401, { code: 'unauthenticated' });
    }
    const response = fault === 'dropRequest' ? null : await forwardRequest();
    if (!response || fault === 'dropReply' || !network.isConnected.getValue()) {
      throw new TypeError('Network request failed');
    }
    return response;
  };

  network.interceptor.setValue((request, forwardRequest) => {
    const response = applyNextFault(request, forwardRequest);
    responses.push(response);
    return response;
  });

  return () => {
    network.isConnected.setValue(false);
    return Promise.allSettled(responses);
  };
}
