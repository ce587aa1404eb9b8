import { deviceTokenRequestSchema } from '@patiowright/core';
import type { Router } from 'express';
import { getCaller } from '../auth/caller';
import type { ServerContext } from '../context';
import { registerDeviceToken } from './deviceTokens';

export function registerDeviceTokenRoutes(router: Router, context: ServerContext): void {
  router.put('/me/device-token', async (request, response) => {
    const { token } = deviceTokenRequestSchema.parse(request.body);
    await registerDeviceToken(context, { token, sessionId: getCaller(request).sessionId });
    response.sendStatus(204);
  });
}
