import type { ApiErrorCode } from '@patiowright/core';
import type { NextFunction, Request, Response } from 'express';
import type { ApiError } from '../http/ApiError';
import { prepareErrorResponse } from '../http/errorHandler';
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
    return 'This form has expired. Go back, reload the page and try again. Your browser must allow cookies.';
  }
  return MESSAGE_BY_CODE[error.details.code] ?? 'Something went wrong. Please try again.';
}

/** Mount it after the routes of pages, so that their errors are pages and not JSON. */
export function handlePageError(error: unknown, _request: Request, response: Response, _next: NextFunction): void {
  const apiError = prepareErrorResponse(error, response);
  const isNotFound = apiError.details.code === 'notFound';
  sendPage(
    response,
    <MessagePage
      icon={isNotFound ? 'search' : 'alert'}
      title={isNotFound ? 'Page not found' : 'That didn’t work'}
      message={getPageErrorMessage(apiError)}
    />,
  );
}

/** Answers with a page where a browser opened the address, such as a mistyped path or an expired PDF link. */
export function handleBrowserError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (request.accepts(['json', 'html']) === 'html') {
    handlePageError(error, request, response, next);
  } else {
    next(error);
  }
}
