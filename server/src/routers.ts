import { Router } from 'express';
import { registerAskRoutes } from './ask/routes';
import { registerAuthRoutes } from './auth/routes';
import { registerCatalogRoutes } from './catalog/routes';
import { registerClientRoutes } from './clients/routes';
import { registerCompanyProfileRoutes } from './companyProfiles/routes';
import type { ServerContext } from './context';
import { registerDesignRoutes } from './designs/routes';
import { registerVersionRoutes } from './designs/versionRoutes';
import { registerDocumentRoutes } from './documents/routes';
import { registerHealthRoutes } from './health/routes';
import { registerInvitationRoutes } from './invitations/routes';
import { registerLegalRoutes } from './legal/routes';
import { registerMediaRoutes } from './media/routes';
import { registerOfficeRoutes } from './office/routes';
import { registerOrderLinkPageRoutes } from './orders/linkPageRoutes';
import { registerOrderRoutes } from './orders/routes';
import { registerPaymentWebhookRoutes } from './payments/webhookRoutes';
import { registerDeviceTokenRoutes } from './push/routes';
import { registerQuoteRoutes } from './quotes/routes';
import { registerQuoteSettingsRoutes } from './quoteSettings/routes';
import { registerRenderRoutes } from './renders/routes';
import { registerBillingRoutes, registerStoreWebhookRoutes } from './subscriptions/routes';
import { registerTeamRoutes } from './teams/routes';
import { registerAccountDeletionRoutes } from './users/deletionRoutes';
import { registerMeRoutes } from './users/routes';
import { registerStaticRoutes } from './web/staticRoutes';

/** Routes that need no team membership. Each states its full path and mounts the body parser that it needs. */
export function createPublicRouter(context: ServerContext): Router {
  const router = Router();
  registerAccountDeletionRoutes(router, context);
  registerAuthRoutes(router, context);
  registerHealthRoutes(router, context);
  registerLegalRoutes(router, context);
  registerMediaRoutes(router, context);
  registerOfficeRoutes(router, context);
  registerStaticRoutes(router);
  registerOrderLinkPageRoutes(router, context);
  registerPaymentWebhookRoutes(router, context);
  registerStoreWebhookRoutes(router, context);
  return router;
}

/** Routes under /v1 for a signed-in team member, whom `getCaller` returns. JSON bodies arrive parsed. */
export function createTeamRouter(context: ServerContext): Router {
  const router = Router();
  registerBillingRoutes(router, context);
  registerAskRoutes(router, context);
  registerCatalogRoutes(router, context);
  registerClientRoutes(router, context);
  registerCompanyProfileRoutes(router, context);
  registerDesignRoutes(router, context);
  registerDeviceTokenRoutes(router, context);
  registerDocumentRoutes(router, context);
  registerInvitationRoutes(router, context);
  registerMeRoutes(router, context);
  registerOrderRoutes(router, context);
  registerQuoteRoutes(router, context);
  registerQuoteSettingsRoutes(router, context);
  registerRenderRoutes(router, context);
  registerTeamRoutes(router, context);
  registerVersionRoutes(router, context);
  return router;
}
