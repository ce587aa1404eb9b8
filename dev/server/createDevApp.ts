import express, { Router, type Express } from 'express';
import { createApp } from '../../server/src/app';
import type { ServerContext } from '../../server/src/context';
import { handleError } from '../../server/src/http/errorHandler';
import { parseJsonBody } from '../../server/src/http/request';
import { createRequestLogger } from '../../server/src/http/requestLogger';
import { registerCheckoutRoutes } from './checkout/checkoutRoutes';
import type { FakeIntegrations } from './fakes/createFakeIntegrations';
import { registerImageModelRoutes } from './routes/imageModelRoutes';
import { registerInboxRoutes } from './routes/inboxRoutes';
import { registerOrderSetupRoutes } from './routes/orderSetupRoutes';
import { registerPaymentSetupRoutes } from './routes/paymentSetupRoutes';
import { registerPushRoutes } from './routes/pushRoutes';

function createDevRouter(context: ServerContext, fakes: FakeIntegrations): Router {
  const router = Router();
  registerCheckoutRoutes(router, context, fakes.paymentProvider);
  registerImageModelRoutes(router, fakes.imageModel);
  registerInboxRoutes(router, fakes.mailer);
  registerOrderSetupRoutes(router, context);
  registerPaymentSetupRoutes(router, context);
  registerPushRoutes(router, fakes.pushSender);
  return router;
}

/** The production app, with unauthenticated routes under /dev beside it. */
export function createDevApp(context: ServerContext, fakes: FakeIntegrations): Express {
  const app = express();
  app.use('/dev', createRequestLogger(context.logger), parseJsonBody, createDevRouter(context, fakes), handleError);
  app.use(createApp(context));
  return app;
}
