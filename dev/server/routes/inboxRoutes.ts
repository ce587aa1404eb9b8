import { emailSchema } from '@patiowright/core';
import type { Router } from 'express';
import { z } from 'zod';
import type { FakeMailer } from '../fakes/fakeMailer';

const MAX_LISTED_EMAIL_COUNT = 50;

const inboxQuerySchema = z.object({ email: emailSchema.optional() });

export function registerInboxRoutes(router: Router, mailer: FakeMailer): void {
  router.get('/inbox', (request, response) => {
    const { email } = inboxQuerySchema.parse(request.query);
    response.json(mailer.listEmails(email).slice(0, MAX_LISTED_EMAIL_COUNT));
  });
}
