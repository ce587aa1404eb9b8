const MIN_ERROR_STATUS = 400;

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type ApiResponse<Body> = { status: number; headers: Headers; body: Body };

/** A `FormData` body is sent as multipart, and any other body as JSON. */
export type ApiClient = {
  baseUrl: string;
  /** Resolves with the response, whatever its status. */
  request: <Body = unknown>(method: HttpMethod, path: string, body?: unknown) => Promise<ApiResponse<Body>>;
  /** Resolves with the body of a successful response, and rejects on any other. */
  requestJson: <Body = unknown>(method: HttpMethod, path: string, body?: unknown) => Promise<Body>;
};

export function createApiClient(baseUrl: string, headers: Record<string, string> = {}): ApiClient {
  async function request<Body>(method: HttpMethod, path: string, body?: unknown): Promise<ApiResponse<Body>> {
    const content =
      body instanceof FormData
        ? { headers, body }
        : { headers: { ...headers, 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
    const response = await fetch(`${baseUrl}${path}`, { method, ...content });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : (text as Body) };
  }

  async function requestJson<Body>(method: HttpMethod, path: string, body?: unknown): Promise<Body> {
    const response = await request<Body>(method, path, body);
    if (response.status >= MIN_ERROR_STATUS) {
      throw new Error(`${method} ${path} failed with status ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  return { baseUrl, request, requestJson };
}
