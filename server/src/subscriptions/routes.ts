import { BILLING_STORES, submitPurchaseRequestSchema, type BillingStore } from '@patiowright/core';
import type { Router } from 'express';
import { getCaller } from '../auth/caller';
import type { ServerContext } from '../context';
import { parseJsonBody } from '../http/request';
import { getBillingAccount } from './billingAccounts';
import { receiveNotification } from './notifications';
import { submitPurchase } from './purchases';

const WEBHOOK_PATHS: Record<BillingStore, string> = {
  appStore: '/v1/webhooks/app-store',
  googlePlay: '/v1/webhooks/google-play',
};

export function registerBillingRoutes(router: Router, context: ServerContext): void {
  router.get('/team/billing', async (request, response) => {
    response.json(await getBillingAccount(context, getCaller(request).teamId));
  });

  router.post('/team/billing/purchases', async (request, response) => {
    const body = submitPurchaseRequestSchema.parse(request.body);
    response.json(await submitPurchase(context, getCaller(request), body));
  });
}

export function registerStoreWebhookRoutes(router: Router, context: ServerContext): void {
  for (const store of BILLING_STORES) {
    router.post(WEBHOOK_PATHS[store], parseJsonBody, async (request, response) => {
      await receiveNotification(context, store, { body: request.body, authorization: request.get('Authorization') });
      response.sendStatus(200);
    });
  }
}
