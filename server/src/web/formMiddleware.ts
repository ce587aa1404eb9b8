import { MAX_JSON_BODY_BYTES } from '@patiowright/core';
import cookieParser from 'cookie-parser';
import express, { type RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { createCsrfMiddleware } from './csrf';

/** Mount it before the routes of pages that have forms. It parses cookies and form bodies, and checks CSRF tokens. */
export function createFormMiddleware(context: ServerContext): RequestHandler[] {
  return [cookieParser(), express.urlencoded({ limit: MAX_JSON_BODY_BYTES }), createCsrfMiddleware(context)];
}
