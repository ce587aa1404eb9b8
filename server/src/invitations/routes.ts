import { createInvitationRequestSchema } from '@patiowright/core';
import type { Router } from 'express';
import { z } from 'zod';
import { getAdminCaller, getCaller } from '../auth/caller';
import type { ServerContext } from '../context';
import { acceptInvitation, declineInvitation, listReceivedInvitations } from './receivedInvitations';
import { resendInvitation, revokeInvitation, sendInvitation } from './sentInvitations';

const invitationParamsSchema = z.object({ invitationId: z.uuid() });

export function registerInvitationRoutes(router: Router, context: ServerContext): void {
  router.post('/team/invitations', async (request, response) => {
    const caller = getAdminCaller(request);
    const body = createInvitationRequestSchema.parse(request.body);
    response.status(201).json(await sendInvitation(context, caller, body));
  });

  router.post('/team/invitations/:invitationId/resend', async (request, response) => {
    const { invitationId } = invitationParamsSchema.parse(request.params);
    response.json(await resendInvitation(context, getAdminCaller(request), invitationId));
  });

  router.delete('/team/invitations/:invitationId', async (request, response) => {
    const { invitationId } = invitationParamsSchema.parse(request.params);
    await revokeInvitation(context, getAdminCaller(request), invitationId);
    response.sendStatus(204);
  });

  router.get('/me/invitations', async (request, response) => {
    response.json(await listReceivedInvitations(context, getCaller(request)));
  });

  router.post('/me/invitations/:invitationId/accept', async (request, response) => {
    const { invitationId } = invitationParamsSchema.parse(request.params);
    await acceptInvitation(context, getCaller(request), invitationId);
    response.sendStatus(204);
  });

  router.delete('/me/invitations/:invitationId', async (request, response) => {
    const { invitationId } = invitationParamsSchema.parse(request.params);
    await declineInvitation(context, getCaller(request), invitationId);
    response.sendStatus(204);
  });
}
