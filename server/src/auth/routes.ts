import {
  createSessionRequestSchema,
  createSignInCodeRequestSchema,
  refreshSessionRequestSchema,
} from '@patiowright/core';
import type { Router } from 'express';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { getIpAddress, parseJsonBody } from '../http/request';
import { findOrCreateUser } from '../users/users';
import { authenticateRequest } from './caller';
import { createSession, refreshSession, revokeSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './signInCodes';

export function registerAuthRoutes(router: Router, context: ServerContext): void {
  router.post('/v1/auth/codes', parseJsonBody, async (request, response) => {
    const { email } = createSignInCodeRequestSchema.parse(request.body);
    await sendSignInCode(context, { email, purpose: 'app', ipAddress: getIpAddress(request) });
    response.sendStatus(204);
  });

  router.post('/v1/auth/sessions', parseJsonBody, async (request, response) => {
    const { email, code } = createSessionRequestSchema.parse(request.body);
    await consumeSignInCode(context, { email, code, purpose: 'app', ipAddress: getIpAddress(request) });
    const user = await findOrCreateUser(context, email);
    response.status(201).json(await createSession(context, user.id));
  });

  router.post('/v1/auth/sessions/refresh', parseJsonBody, async (request, response) => {
    const { refreshToken } = refreshSessionRequestSchema.parse(request.body);
    const tokens = await refreshSession(context, refreshToken);
    if (!tokens) {
      throw new ApiError({ code: 'unauthenticated' }, 'refreshToken is invalid, expired or revoked');
    }
    response.json(tokens);
  });

  router.delete('/v1/auth/sessions/current', async (request, response) => {
    const { sessionId } = await authenticateRequest(context, request);
    await revokeSession(context, sessionId);
    response.sendStatus(204);
  });
}
