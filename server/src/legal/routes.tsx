import type { Router } from 'express';
import type { ServerContext } from '../context';
import { handleUnknownRoute } from '../http/errorHandler';
import { createPageErrorHandler } from '../web/pageErrors';
import { PAGE_PATHS } from '../web/paths';
import { sendPage } from '../web/sendPage';
import { PrivacyPolicyPage } from './PrivacyPolicyPage';
import { TermsPage } from './TermsPage';

export function registerLegalRoutes(router: Router, context: ServerContext): void {
  router.get(PAGE_PATHS.terms, (_request, response) => {
    sendPage(response, <TermsPage supportEmail={context.config.SUPPORT_EMAIL} />);
  });

  router.get(PAGE_PATHS.privacyPolicy, (_request, response) => {
    sendPage(response, <PrivacyPolicyPage supportEmail={context.config.SUPPORT_EMAIL} />);
  });

  router.use('/legal', handleUnknownRoute, createPageErrorHandler(context));
}
