import type { ApiErrorDetails } from '@patiowright/core';

/** `unreachable` covers every request that got no answer from our server: no network, a timeout, a captive portal. */
export type RequestError = ApiErrorDetails | { code: 'unreachable' };

export type RequestErrorCode = RequestError['code'];

export function isRequestError(error: unknown): error is RequestError {
  return typeof error === 'object' && error !== null && 'code' in error;
}

export function toRequestError(error: unknown): RequestError {
  return isRequestError(error) ? error : { code: 'internalError' };
}

export function hasErrorCode<Code extends RequestErrorCode>(
  error: unknown,
  code: Code,
): error is Extract<RequestError, { code: Code }> {
  return isRequestError(error) && error.code === code;
}
