import type { ApiErrorBody } from '@patiowright/core';
import type { NextFunction, Request, Response } from 'express';
import { z, ZodError } from 'zod';
import { ApiError, InvalidRequestError, NotFoundError } from './ApiError';

const STATUS_PAYLOAD_TOO_LARGE = 413;
const MIN_SERVER_ERROR_STATUS = 500;
const FOREIGN_KEY_VIOLATION_CODE = '23503';

// The `expose` flag separates body-parser's errors from an SDK error that carries its provider's status.
const bodyParserErrorSchema = z.object({ expose: z.literal(true), status: z.number(), message: z.string() });

const foreignKeyViolationSchema = z.object({ cause: z.object({ code: z.literal(FOREIGN_KEY_VIOLATION_CODE) }) });

function convertZodError(error: ZodError): ApiError {
  const fieldErrors = error.issues.map(issue => ({ path: issue.path.join('.'), message: issue.message }));
  const [{ path, message }] = fieldErrors;
  return new InvalidRequestError(`Invalid ${path || 'request'}: ${message}`, fieldErrors);
}

function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    return convertZodError(error);
  }
  if (error instanceof URIError) {
    return new InvalidRequestError(error.message);
  }
  if (foreignKeyViolationSchema.safeParse(error).success) {
    return new NotFoundError('A row that the request refers to was deleted during the request');
  }
  const bodyError = bodyParserErrorSchema.safeParse(error).data;
  if (bodyError?.status === STATUS_PAYLOAD_TOO_LARGE) {
    return new ApiError({ code: 'payloadTooLarge' }, 'Request body exceeds the size limit');
  }
  if (bodyError) {
    return new InvalidRequestError(`Malformed body: ${bodyError.message}`);
  }
  return new ApiError({ code: 'internalError' }, 'Internal server error');
}

export function handleUnknownRoute(request: Request): never {
  throw new NotFoundError(`Route not found: ${request.method} ${request.path}`);
}

/** Sets the status and headers for `error` and logs a server fault. The caller sends the body. */
export function prepareErrorResponse(error: unknown, response: Response): ApiError {
  const apiError = convertError(error);
  const { status, details } = apiError;
  if (status >= MIN_SERVER_ERROR_STATUS) {
    response.req.log.error({ err: error }, 'Request failed');
  }
  if (details.code === 'rateLimited') {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  response.status(status);
  return apiError;
}

/** Express recognizes error middleware by its four parameters. */
export function handleError(error: unknown, _request: Request, response: Response, _next: NextFunction): void {
  const { details, message } = prepareErrorResponse(error, response);
  response.json({ error: { ...details, message } } satisfies ApiErrorBody);
}
