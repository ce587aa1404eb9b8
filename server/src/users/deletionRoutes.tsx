import type { Router } from 'express';
import type { ServerContext } from '../context';
import { handleUnknownRoute } from '../http/errorHandler';
import { registerEmailCodeRoutes } from '../web/emailCodeRoutes';
import { createFormMiddleware } from '../web/formMiddleware';
import { createPageErrorHandler } from '../web/pageErrors';
import { PAGE_PATHS } from '../web/paths';
import { sendPage } from '../web/sendPage';
import { deleteAccount } from './deleteAccount';
import { AccountDeletedPage, AccountNotFoundPage, DeletionFormPage } from './DeletionPages';
import { findUserByEmail } from './users';

/** Google Play requires a way to delete an account without the app. */
export function registerAccountDeletionRoutes(router: Router, context: ServerContext): void {
  router.use('/account', createFormMiddleware(context));

  router.get('/account', (_request, response) => response.redirect(PAGE_PATHS.accountDeletion));

  registerEmailCodeRoutes(router, context, {
    path: PAGE_PATHS.accountDeletion,
    purpose: 'accountDeletion',
    Page: DeletionFormPage,
    submitButton: { label: 'Delete my account', variant: 'destructive' },
    async onVerified(email, _request, response) {
      const user = await findUserByEmail(context, email);
      if (!user) {
        sendPage(response, <AccountNotFoundPage email={email} />);
        return;
      }
      await deleteAccount(context, user.id);
      sendPage(response, <AccountDeletedPage email={email} />);
    },
  });

  router.use('/account', handleUnknownRoute, createPageErrorHandler(context));
}
