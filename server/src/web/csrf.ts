import type { Request, RequestHandler, Response } from 'express';
import { randomUUID } from 'node:crypto';
import { createContext } from 'react';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { InvalidRequestError } from '../http/ApiError';
import { areSignaturesEqual, createSignature } from '../signatures';
import { getCookieOptions, readCookie } from './cookies';

const NONCE_COOKIE_NAME = 'csrfNonce';
const SAFE_METHODS = ['GET', 'HEAD'];

export const CSRF_FIELD_NAME = 'csrfToken';

/** Carries the request's token from `sendPage` to each `Form`. */
export const CsrfTokenContext = createContext<string | undefined>(undefined);

export class CsrfError extends InvalidRequestError {}

const tokenByRequest = new WeakMap<Request, string>();

function issueNonce(request: Request, response: Response): string {
  const nonce = randomUUID();
  response.cookie(NONCE_COOKIE_NAME, nonce, getCookieOptions(request));
  return nonce;
}

/** Signed double-submit: a posted form must hold the signature of a cookie, and another site can read neither. */
export function createCsrfMiddleware({ config }: ServerContext): RequestHandler {
  return (request, response, next) => {
    const nonce = readCookie(request, NONCE_COOKIE_NAME) ?? issueNonce(request, response);
    const expectedToken = createSignature(config, ['csrf', nonce]);
    const receivedToken = z.string().catch('').parse(request.body?.[CSRF_FIELD_NAME]);
    if (!SAFE_METHODS.includes(request.method) && !areSignaturesEqual(expectedToken, receivedToken)) {
      throw new CsrfError(`${CSRF_FIELD_NAME} is missing or does not match the ${NONCE_COOKIE_NAME} cookie`);
    }
    tokenByRequest.set(request, expectedToken);
    response.set('Cache-Control', 'no-store');
    next();
  };
}

export function findCsrfToken(request: Request): string | undefined {
  return tokenByRequest.get(request);
}
