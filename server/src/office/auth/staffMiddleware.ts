import type { CookieOptions, Request, RequestHandler } from 'express';
import type { ServerContext } from '../../context';
import { getCookieOptions, readCookie } from '../../web/cookies';
import { OFFICE_PATHS } from '../paths';
import { findStaffEmail } from './staffSessions';

export const SESSION_COOKIE_NAME = 'staffSession';
export const RETURN_PATH_COOKIE_NAME = 'officeReturnPath';

const staffEmailByRequest = new WeakMap<Request, string>();

export function getStaffCookieOptions(request: Request): CookieOptions {
  return { ...getCookieOptions(request), path: OFFICE_PATHS.root };
}

/** Sends a visitor without a staff session to the sign-in page, and remembers the page that they asked for. */
export function createStaffMiddleware(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const token = readCookie(request, SESSION_COOKIE_NAME);
    const staffEmail = token && (await findStaffEmail(context, token));
    if (staffEmail) {
      staffEmailByRequest.set(request, staffEmail);
      next();
      return;
    }
    if (request.method === 'GET') {
      response.cookie(RETURN_PATH_COOKIE_NAME, request.originalUrl, getStaffCookieOptions(request));
    }
    response.redirect(303, OFFICE_PATHS.signIn);
  };
}

export function getStaffEmail(request: Request): string {
  const staffEmail = staffEmailByRequest.get(request);
  if (!staffEmail) {
    throw new Error(`Route is not behind createStaffMiddleware: path=${request.path}`);
  }
  return staffEmail;
}
