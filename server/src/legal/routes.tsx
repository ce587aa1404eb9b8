import type { Router } from 'express';
import type { ServerContext } from '../context';
import { handleUnknownRoute } from '../http/errorHandler';
import { handlePageError } from '../web/pageErrors';
import { PAGE_PATHS } from '../web/paths';
import { sendPage } from '../web/sendPage';
import { PrivacyPolicyPage } from './PrivacyPolicyPage';
import { TermsPage } from './TermsPage';

export function registerLegalRoutes(router: Router, { config }: ServerContext): void {
  router.get(PAGE_PATHS.terms, (_request, response) => {
    sendPage(response, <TermsPage supportEmail={config.SUPPORT_EMAIL} />);
  });

  router.get(PAGE_PATHS.privacyPolicy, (_request, response) => {
    sendPage(response, <PrivacyPolicyPage supportEmail={config.SUPPORT_EMAIL} />);
  });

  router.use('/legal', handleUnknownRoute, handlePageError);
}
