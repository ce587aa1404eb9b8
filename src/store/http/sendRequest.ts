import type { ApiErrorBody } from '@patiowright/core';
import { REQUEST_TIMEOUT_MS, UPLOAD_IDLE_TIMEOUT_MS } from '../../constants/timeouts';
import type { LocalFile } from '../../services/files';
import type { Services } from '../../services/types';
import type { RequestError } from './requestError';

type RequestTarget = {
  path: string;
  params?: Record<string, string | number | null | undefined>;
  headers?: Record<string, string>;
  timeoutMs?: number;
};

type JsonRequest = RequestTarget & { method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'; body?: unknown };

type MultipartRequest = RequestTarget & {
  method: 'POST' | 'PUT';
  files: Record<string, LocalFile>;
  fields?: Record<string, string>;
  onProgress?: (sentFraction: number) => void;
};

export type ApiRequest = JsonRequest | MultipartRequest;

export type ApiResult<Data = unknown> = { data: Data; error?: undefined } | { data?: undefined; error: RequestError };

type RawResponse = { status: number; bodyText: string };

const FIRST_ERROR_STATUS = 400;

/** Sends one request to the server. It never rejects: a failure is a result with `error`. */
export async function sendRequest<Data>(services: Services, request: ApiRequest): Promise<ApiResult<Data>> {
  try {
    const response = await ('files' in request ? sendMultipart(services, request) : sendJson(services, request));
    return parseResponse(response);
  } catch {
    // A body that is not JSON comes from a proxy or a captive portal, so it counts as no answer.
    return { error: { code: 'unreachable' } };
  }
}

async function sendJson({ apiBaseUrl, network }: Services, request: JsonRequest): Promise<RawResponse> {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), request.timeoutMs ?? REQUEST_TIMEOUT_MS);
  try {
    const response = await network.fetch(buildUrl(apiBaseUrl, request), {
      method: request.method,
      headers: { 'Content-Type': 'application/json', ...request.headers },
      body: JSON.stringify(request.body),
      signal: abortController.signal,
    });
    return { status: response.status, bodyText: await response.text() };
  } finally {
    clearTimeout(timeoutId);
  }
}

async function sendMultipart({ apiBaseUrl, network }: Services, request: MultipartRequest): Promise<RawResponse> {
  const abortController = new AbortController();
  const startTimeout = () => setTimeout(() => abortController.abort(), request.timeoutMs ?? UPLOAD_IDLE_TIMEOUT_MS);
  let timeoutId = startTimeout();
  try {
    return await network.upload({
      method: request.method,
      url: buildUrl(apiBaseUrl, request),
      headers: request.headers ?? {},
      fields: request.fields ?? {},
      files: request.files,
      signal: abortController.signal,
      onProgress: sentFraction => {
        clearTimeout(timeoutId);
        timeoutId = startTimeout();
        request.onProgress?.(sentFraction);
      },
    });
  } finally {
    clearTimeout(timeoutId);
  }
}

function buildUrl(apiBaseUrl: string, { path, params = {} }: RequestTarget): string {
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) {
    if (value !== undefined && value !== null) {
      searchParams.append(name, String(value));
    }
  }
  const query = searchParams.toString();
  return query ? `${apiBaseUrl}${path}?${query}` : `${apiBaseUrl}${path}`;
}

function parseResponse<Data>({ status, bodyText }: RawResponse): ApiResult<Data> {
  if (status < FIRST_ERROR_STATUS) {
    return { data: bodyText ? JSON.parse(bodyText) : null };
  }
  const { error }: Partial<ApiErrorBody> = JSON.parse(bodyText);
  // A gateway in front of the server can answer with JSON of its own.
  return { error: error?.code ? error : { code: 'serviceUnavailable' } };
}
