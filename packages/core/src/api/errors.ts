import type { DesignIssue } from '../design';
import type { Feature, SubscriptionPlan } from '../entitlements';

/** `path` is dot-separated, as in `customLines.0.qty`. */
export type FieldError = { path: string; message: string };

export type ApiErrorDetails =
  | { code: 'invalidRequest'; fieldErrors: FieldError[] }
  | { code: 'unauthenticated' }
  | { code: 'planRequired'; feature: Feature; requiredPlan: SubscriptionPlan }
  | { code: 'planLimitExceeded'; limit: number }
  | { code: 'renderLimitExceeded'; limit: number }
  | { code: 'adminRequired' }
  | { code: 'aiConsentRequired' }
  | { code: 'notFound' }
  | { code: 'teamNotFound' }
  | { code: 'alreadyMember' }
  | { code: 'lastAdmin' }
  | { code: 'versionConflict'; currentVersion: number }
  | { code: 'priceChanged'; totalCents: number }
  | { code: 'designHasOrder' }
  | { code: 'orderStatusConflict' }
  | { code: 'depositNotDue' }
  | { code: 'purchaseOwnedByOtherTeam' }
  | { code: 'payloadTooLarge' }
  | { code: 'codeIncorrect' }
  | { code: 'codeExpired' }
  | { code: 'invalidImage' }
  | { code: 'invalidAudio' }
  | { code: 'invalidSpec'; issues: DesignIssue[] }
  | { code: 'editRejected'; reason: string }
  | { code: 'invalidQuoteSettings'; fieldErrors: FieldError[] }
  | { code: 'productDiscontinued'; productNames: string[] }
  | { code: 'quoteExpired' }
  | { code: 'depositOutOfRange' }
  | { code: 'purchaseInvalid' }
  | { code: 'designLocked'; holderName: string | null }
  | { code: 'rateLimited'; retryAfterSeconds: number }
  | { code: 'internalError' }
  | { code: 'emailNotSent' }
  | { code: 'aiUnavailable' }
  | { code: 'aiTimeout' }
  | { code: 'serviceUnavailable' };

export type ApiErrorCode = ApiErrorDetails['code'];

/** `message` is for developers. The app derives the text that users see from `code` and the details. */
export type ApiErrorBody = { error: ApiErrorDetails & { message: string } };
