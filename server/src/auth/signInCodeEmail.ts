import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@patiowright/core';
import type { EmailContent } from '../email/types';
import type { SignInPurpose } from './schema';

const WORDING_BY_PURPOSE: Record<SignInPurpose, { codeName: string; instruction: string }> = {
  app: { codeName: 'sign-in code', instruction: 'Enter this code in the app to sign in.' },
  backOffice: { codeName: 'back office code', instruction: 'Enter this code to sign in to the back office.' },
  accountDeletion: {
    codeName: 'account deletion code',
    instruction: 'Enter this code to permanently delete your account.',
  },
};

export function buildSignInCodeEmail(code: string, purpose: SignInPurpose): EmailContent {
  const { codeName, instruction } = WORDING_BY_PURPOSE[purpose];
  return {
    subject: `${code} is your Patiowright ${codeName}`,
    heading: `Your ${codeName}`,
    paragraphs: [`${instruction} It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`],
    code,
    footer: 'If you didn’t ask for this code, you can ignore this email. Never share the code with anyone.',
  };
}
