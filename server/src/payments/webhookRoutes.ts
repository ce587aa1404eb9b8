import express, { type Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { receivePaymentEvent } from './paymentJobs';

// The signature covers the exact bytes, so the body must not be parsed as JSON first.
const parseRawBody = express.raw({ type: 'application/json' });

const webhookRequestSchema = z.object({ body: z.instanceof(Buffer), signature: z.string() });

export function registerPaymentWebhookRoutes(router: Router, context: ServerContext): void {
  router.post('/v1/webhooks/stripe', parseRawBody, async (request, response) => {
    const { body, signature } = webhookRequestSchema.parse({
      body: request.body,
      signature: request.get('Stripe-Signature'),
    });
    const event = context.integrations.paymentProvider.parseWebhook(body, signature);
    if (event) {
      await receivePaymentEvent(context, event);
    }
    response.sendStatus(200);
  });
}
