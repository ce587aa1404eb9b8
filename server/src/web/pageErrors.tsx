import type { ApiErrorCode } from '@patiowright/core';
import type { ErrorRequestHandler } from 'express';
import type { ServerContext } from '../context';
import type { ApiError } from '../http/ApiError';
import { prepareErrorResponse } from '../http/errorHandler';
import { ButtonLink } from './ButtonLink';
import { CsrfError } from './csrf';
import { MessagePage } from './MessagePage';
import { sendPage } from './sendPage';

const MESSAGE_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  invalidRequest: 'We couldn’t read that request. Go back and check what you entered.',
  notFound: 'We couldn’t find that page. Check the address.',
  payloadTooLarge: 'That’s too much to send. Go back and shorten what you entered.',
  rateLimited: 'Too many tries. Wait a while and try again.',
  codeIncorrect: 'That code isn’t right. Check it and try again.',
  codeExpired: 'That code has expired. Send yourself a new one.',
  emailNotSent: 'We couldn’t send the email. Check the address and try again.',
};

/** Returns what went wrong, in the visitor's words. */
export function getPageErrorMessage(error: ApiError): string {
  if (error instanceof CsrfError) {
    return 'This form has expired. Check that your browser allows cookies, then start again.';
  }
  return MESSAGE_BY_CODE[error.details.code] ?? 'Something went wrong. Please try again.';
}

/**
 * Mount it after the routes of pages, so that their errors are pages and not JSON. An expired form links to the mount
 * path, so where there are forms that path must lead to a page.
 */
export function createPageErrorHandler({ config }: ServerContext): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const apiError = prepareErrorResponse(error, response);
    const isNotFound = apiError.details.code === 'notFound';
    sendPage(
      response,
      <MessagePage
        icon={isNotFound ? 'search' : 'alert'}
        title={isNotFound ? 'Page not found' : 'That didn’t work'}
        message={getPageErrorMessage(apiError)}
      >
        {apiError instanceof CsrfError && <ButtonLink href={request.baseUrl} label="Start again" variant="primary" />}
        <ButtonLink href={`mailto:${config.SUPPORT_EMAIL}`} label="Contact support" />
      </MessagePage>,
    );
  };
}

/** Answers with a page where a browser opened the address, such as a mistyped path or an expired PDF link. */
export function createBrowserErrorHandler(context: ServerContext): ErrorRequestHandler {
  const handlePageError = createPageErrorHandler(context);
  return (error, request, response, next) => {
    if (request.accepts(['json', 'html']) === 'html') {
      handlePageError(error, request, response, next);
    } else {
      next(error);
    }
  };
}
