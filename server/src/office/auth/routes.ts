import type { Request, Router } from 'express';
import type { ServerContext } from '../../context';
import { readCookie } from '../../web/cookies';
import { registerEmailCodeRoutes } from '../../web/emailCodeRoutes';
import { OFFICE_PATHS } from '../paths';
import { SignInPage } from './SignInPage';
import { getStaffCookieOptions, RETURN_PATH_COOKIE_NAME, SESSION_COOKIE_NAME } from './staffMiddleware';
import { createStaffSession, isStaffEmail, revokeStaffSession, STAFF_SESSION_LIFETIME_MS } from './staffSessions';

/** Accepts only a path of the back office, so that a sign-in never leads to another site. */
function getReturnPath(request: Request): string {
  const returnPath = readCookie(request, RETURN_PATH_COOKIE_NAME);
  return returnPath?.startsWith(`${OFFICE_PATHS.root}/`) ? returnPath : OFFICE_PATHS.orders;
}

export function registerStaffAuthRoutes(router: Router, context: ServerContext): void {
  registerEmailCodeRoutes(router, context, {
    path: OFFICE_PATHS.signIn,
    purpose: 'backOffice',
    Page: SignInPage,
    submitButton: { label: 'Sign in' },
    canReceiveCode: email => isStaffEmail(context, email),
    async onVerified(email, request, response) {
      const token = await createStaffSession(context, email);
      const cookieOptions = getStaffCookieOptions(request);
      response
        .cookie(SESSION_COOKIE_NAME, token, { ...cookieOptions, maxAge: STAFF_SESSION_LIFETIME_MS })
        .clearCookie(RETURN_PATH_COOKIE_NAME, cookieOptions)
        .redirect(303, getReturnPath(request));
    },
  });

  router.post(OFFICE_PATHS.signOut, async (request, response) => {
    const token = readCookie(request, SESSION_COOKIE_NAME);
    if (token) {
      await revokeStaffSession(context, token);
    }
    response.clearCookie(SESSION_COOKIE_NAME, getStaffCookieOptions(request)).redirect(303, OFFICE_PATHS.signIn);
  });
}
