import { TEAM_ID_HEADER } from '@patiowright/core';
import { secondsInMinute } from 'date-fns/constants';
import type { Request, RequestHandler } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { getPublicOrigin } from '../http/request';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimits';
import { getMembership, type Membership } from '../teams/memberships';
import { findSession, type Session } from './sessions';

const WRITES_PER_USER: RateLimit = { name: 'writesPerUser', maxCount: 600, windowSeconds: secondsInMinute };

const teamIdHeaderSchema = z.uuid(`${TEAM_ID_HEADER} must be a UUID`).optional();

/** The verified sender of a request. Every query of a team's rows is scoped to its `teamId`. */
export type Caller = Session & Membership & { origin: string };

const callerByRequest = new WeakMap<Request, Caller>();

export async function authenticateRequest(context: ServerContext, request: Request): Promise<Session> {
  const accessToken = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const session = accessToken && (await findSession(context, accessToken));
  if (!session) {
    throw new ApiError({ code: 'unauthenticated' }, 'The access token is missing, invalid or expired');
  }
  return session;
}

/** Verifies the session and the team membership on every request, so that a revoked one loses access at once. */
export function createCallerMiddleware(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    // The phone's HTTP cache outlives a sign-out and is shared by all of its users.
    response.set('Cache-Control', 'no-store');
    const session = await authenticateRequest(context, request);
    if (request.method !== 'GET') {
      await consumeRateLimit(context, WRITES_PER_USER, session.userId);
    }
    const teamId = teamIdHeaderSchema.parse(request.get(TEAM_ID_HEADER));
    const membership = await getMembership(context, session.userId, teamId);
    callerByRequest.set(request, { ...session, ...membership, origin: getPublicOrigin(context.config, request) });
    next();
  };
}

export function getCaller(request: Request): Caller {
  const caller = callerByRequest.get(request);
  if (!caller) {
    throw new Error(`getCaller requires a route of the team router, received ${request.method} ${request.path}`);
  }
  return caller;
}

export function requireAdmin({ role }: Caller): void {
  if (role !== 'admin') {
    throw new ApiError({ code: 'adminRequired' }, `The caller's role must be admin, received ${role}`);
  }
}

export function getAdminCaller(request: Request): Caller {
  const caller = getCaller(request);
  requireAdmin(caller);
  return caller;
}
