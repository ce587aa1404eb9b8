import { updateMeRequestSchema } from '@patiowright/core';
import type { Router } from 'express';
import { getCaller } from '../auth/caller';
import type { ServerContext } from '../context';
import { getMembership } from '../teams/memberships';
import { deleteAccount } from './deleteAccount';
import { getMe, updateMe } from './me';

export function registerMeRoutes(router: Router, context: ServerContext): void {
  router.get('/me', async (request, response) => {
    response.json(await getMe(context, getCaller(request)));
  });

  router.patch('/me', async (request, response) => {
    const caller = getCaller(request);
    const changes = updateMeRequestSchema.parse(request.body);
    await updateMe(context, caller, changes);
    // After a switch of teams, the response describes the new team.
    const membership = await getMembership(context, caller.userId, changes.teamId ?? caller.teamId);
    response.json(await getMe(context, { ...caller, ...membership }));
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(context, getCaller(request).userId);
    response.sendStatus(204);
  });
}
