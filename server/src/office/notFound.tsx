import type { ErrorRequestHandler } from 'express';
import type { ServerContext } from '../context';
import { NotFoundError } from '../http/ApiError';
import { ButtonLink } from '../web/ButtonLink';
import { EmptyState } from './components/EmptyState';
import { OfficePage } from './components/OfficePage';
import { OFFICE_PATHS } from './paths';
import { sendOfficePage } from './sendOfficePage';

function NotFoundPage() {
  return (
    <OfficePage title="Page not found">
      <EmptyState icon="search" title="There’s nothing here" message="The link may be incomplete or mistyped.">
        <ButtonLink href={OFFICE_PATHS.orders} label="Show all orders" />
      </EmptyState>
    </OfficePage>
  );
}

/** Unlike the general error page, this one has the back office's navigation. */
export function createNotFoundHandler(context: ServerContext): ErrorRequestHandler {
  return async (error, _request, response, next) => {
    if (error instanceof NotFoundError) {
      await sendOfficePage(context, response.status(error.status), <NotFoundPage />);
    } else {
      next(error);
    }
  };
}
