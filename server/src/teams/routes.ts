import { updateMemberRequestSchema, updateTeamRequestSchema } from '@patiowright/core';
import type { Router } from 'express';
import { z } from 'zod';
import { getAdminCaller, getCaller, requireAdmin } from '../auth/caller';
import type { ServerContext } from '../context';
import { removeMember, updateMemberRole } from './members';
import { getTeamDetails } from './teamDetails';
import { updateTeam } from './teams';

const memberParamsSchema = z.object({ userId: z.uuid() });

export function registerTeamRoutes(router: Router, context: ServerContext): void {
  router.get('/team', async (request, response) => {
    response.json(await getTeamDetails(context, getCaller(request).teamId));
  });

  router.patch('/team', async (request, response) => {
    const { teamId } = getAdminCaller(request);
    await updateTeam(context, teamId, updateTeamRequestSchema.parse(request.body));
    response.json(await getTeamDetails(context, teamId));
  });

  router.patch('/team/members/:userId', async (request, response) => {
    const { teamId } = getAdminCaller(request);
    const { userId } = memberParamsSchema.parse(request.params);
    const { role } = updateMemberRequestSchema.parse(request.body);
    await updateMemberRole(context, { teamId, userId }, role);
    response.json(await getTeamDetails(context, teamId));
  });

  router.delete('/team/members/:userId', async (request, response) => {
    const caller = getCaller(request);
    const { userId } = memberParamsSchema.parse(request.params);
    const isLeaving = userId === caller.userId;
    if (!isLeaving) {
      requireAdmin(caller);
    }
    await removeMember(context, { teamId: caller.teamId, userId });
    response.sendStatus(204);
  });
}
