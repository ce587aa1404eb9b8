import { emailSchema, signInCodeSchema } from '@patiowright/core';
import type { Request, Response, Router } from 'express';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { z, ZodError } from 'zod';
import type { SignInPurpose } from '../auth/schema';
import { consumeSignInCode, issueSignInCode, sendSignInCode } from '../auth/signInCodes';
import type { ServerContext } from '../context';
import { prepareErrorResponse } from '../http/errorHandler';
import { getIpAddress } from '../http/request';
import { CodeStep, EmailStep, getVerificationPath } from './EmailCodeSteps';
import { getPageErrorMessage } from './pageErrors';
import { sendPage } from './sendPage';
import type { SubmitButtonProps } from './SubmitButton';

type EmailCodeFlow = {
  path: string;
  purpose: SignInPurpose;
  /** The page around the form of either step. */
  Page: ComponentType<PropsWithChildren>;
  /** The button that submits the code. */
  submitButton: SubmitButtonProps;
  /** An address that fails this check gets no email but sees the same pages. `onVerified` must still authorize it. */
  canReceiveCode?: (email: string) => boolean | Promise<boolean>;
  /** Sends the response, once the visitor has proven control of `email`. */
  onVerified: (email: string, request: Request, response: Response) => Promise<void>;
};

const enteredTextSchema = z.string().catch('');

/** Sets the error's status on `response`, and returns the message to show at the field. */
function prepareFieldError(error: unknown, response: Response): string {
  const apiError = prepareErrorResponse(error, response);
  return error instanceof ZodError ? error.issues[0].message : getPageErrorMessage(apiError);
}

/** Registers two steps that verify a visitor's address: one asks for the address, and one for the emailed code. */
export function registerEmailCodeRoutes(router: Router, context: ServerContext, flow: EmailCodeFlow): void {
  const { path, purpose, Page, submitButton, canReceiveCode = () => true, onVerified } = flow;
  const sendStep = (response: Response, step: ReactElement) => sendPage(response, <Page>{step}</Page>);

  router.get(path, (_request, response) => sendStep(response, <EmailStep path={path} />));

  router.post(path, async (request, response) => {
    const enteredEmail = enteredTextSchema.parse(request.body.email);
    try {
      const email = emailSchema.parse(enteredEmail);
      // An address that gets no email still gets a code, so that wrong codes and rate limits answer alike.
      const requestCode = (await canReceiveCode(email)) ? sendSignInCode : issueSignInCode;
      await requestCode(context, { email, purpose, ipAddress: getIpAddress(request) });
      sendStep(response, <CodeStep path={path} email={email} submitButton={submitButton} />);
    } catch (error) {
      sendStep(response, <EmailStep path={path} email={enteredEmail} error={prepareFieldError(error, response)} />);
    }
  });

  router.post(getVerificationPath(path), async (request, response) => {
    const email = emailSchema.parse(request.body.email);
    try {
      const code = enteredTextSchema.pipe(signInCodeSchema).parse(request.body.code);
      await consumeSignInCode(context, { email, code, purpose, ipAddress: getIpAddress(request) });
    } catch (error) {
      const message = prepareFieldError(error, response);
      sendStep(response, <CodeStep path={path} email={email} submitButton={submitButton} error={message} />);
      return;
    }
    await onVerified(email, request, response);
  });
}
