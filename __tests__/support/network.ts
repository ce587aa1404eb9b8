import type { Catalog, Product } from '@patiowright/core';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { RequestInterceptor } from '../../dev/fakes/network';

/** Lets the server process the phone's next POST request, and loses the reply. */
export function dropNextPostReply(phone: FakeServices): void {
  phone.network.interceptor.setValue(async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.method !== 'POST') {
      return response;
    }
    restoreNetwork(phone);
    throw new TypeError('Network request failed');
  });
}

export function buildErrorResponse(status: number, error: { code: string; [detail: string]: unknown }): Response {
  return Response.json({ error }, { status });
}

/** Answers each request whose URL contains `urlPart` with a server error. */
export function failRequests(phone: FakeServices, urlPart = ''): void {
  phone.network.interceptor.setValue(async (request, forwardRequest) =>
    request.url.includes(urlPart) ? buildErrorResponse(500, { code: 'internalError' }) : forwardRequest(),
  );
}

/** Leaves each request unanswered until the app aborts it. */
export function stallRequests(phone: FakeServices): void {
  phone.network.interceptor.setValue(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
}

/** Returns the array to which the URL of each later request is appended. */
export function recordRequestUrls(phone: FakeServices): string[] {
  const requestUrls: string[] = [];
  phone.network.interceptor.setValue((request, forwardRequest) => {
    requestUrls.push(request.url);
    return forwardRequest();
  });
  return requestUrls;
}

/** Calls `onAnswered` with each later request, once the server has answered it. */
export function observeAnsweredRequests(phone: FakeServices, onAnswered: (request: Request) => void): void {
  phone.network.interceptor.setValue(async (request, forwardRequest) => {
    const response = await forwardRequest();
    onAnswered(request);
    return response;
  });
}

/** Changes only the next catalog that the phone loads, because all tests share the server's. */
export function transformNextCatalog(phone: FakeServices, transformProducts: (products: Product[]) => object[]): void {
  interceptNextRequest(phone, '/v1/catalog', async (_request, forwardRequest) => {
    const response = await forwardRequest();
    const catalog: Catalog = await response.json();
    return Response.json({ ...catalog, products: transformProducts(catalog.products) });
  });
}

export function restoreNetwork(phone: FakeServices): void {
  phone.network.interceptor.setValue(null);
}

/** Intercepts the next request to `path`, and forwards all others. */
export function interceptNextRequest(phone: FakeServices, path: string, interceptor: RequestInterceptor): void {
  phone.network.interceptor.setValue((request, forwardRequest) => {
    if (!request.url.endsWith(path)) {
      return forwardRequest();
    }
    restoreNetwork(phone);
    return interceptor(request, forwardRequest);
  });
}
