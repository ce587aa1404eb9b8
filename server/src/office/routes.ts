import type { Router } from 'express';
import type { ServerContext } from '../context';
import { handleUnknownRoute } from '../http/errorHandler';
import { createFormMiddleware } from '../web/formMiddleware';
import { createPageErrorHandler } from '../web/pageErrors';
import { registerStaffAuthRoutes } from './auth/routes';
import { createStaffMiddleware } from './auth/staffMiddleware';
import { registerOfficeCatalogRoutes } from './catalog/routes';
import { createNotFoundHandler } from './notFound';
import { registerOrderActionRoutes } from './orders/actionRoutes';
import { registerOfficeOrderRoutes } from './orders/routes';
import { OFFICE_PATHS } from './paths';
import { registerOfficeReportRoutes } from './reports/routes';

export function registerOfficeRoutes(router: Router, context: ServerContext): void {
  router.use(OFFICE_PATHS.root, createFormMiddleware(context));
  registerStaffAuthRoutes(router, context);

  // Every route below requires a staff session.
  router.use(OFFICE_PATHS.root, createStaffMiddleware(context));
  router.get(OFFICE_PATHS.root, (_request, response) => response.redirect(OFFICE_PATHS.orders));
  registerOfficeOrderRoutes(router, context);
  registerOrderActionRoutes(router, context);
  registerOfficeCatalogRoutes(router, context);
  registerOfficeReportRoutes(router, context);

  router.use(OFFICE_PATHS.root, handleUnknownRoute, createNotFoundHandler(context), createPageErrorHandler(context));
}
