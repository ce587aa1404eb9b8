import type { ApiErrorCode, ApiErrorDetails, FieldError } from '@patiowright/core';

const STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  invalidRequest: 400,
  unauthenticated: 401,
  planRequired: 402,
  planLimitExceeded: 402,
  renderLimitExceeded: 402,
  adminRequired: 403,
  aiConsentRequired: 403,
  notFound: 404,
  teamNotFound: 404,
  versionConflict: 409,
  priceChanged: 409,
  designHasOrder: 409,
  orderStatusConflict: 409,
  depositNotDue: 409,
  purchaseOwnedByOtherTeam: 409,
  payloadTooLarge: 413,
  alreadyMember: 422,
  lastAdmin: 422,
  codeIncorrect: 422,
  codeExpired: 422,
  invalidImage: 422,
  invalidAudio: 422,
  invalidSpec: 422,
  editRejected: 422,
  invalidQuoteSettings: 422,
  productDiscontinued: 422,
  quoteExpired: 422,
  depositOutOfRange: 422,
  purchaseInvalid: 422,
  designLocked: 423,
  rateLimited: 429,
  internalError: 500,
  emailNotSent: 502,
  aiUnavailable: 502,
  serviceUnavailable: 503,
  aiTimeout: 504,
};

/** An expected failure. The error handler sends its details and message to the caller. */
export class ApiError extends Error {
  readonly details: ApiErrorDetails;
  readonly status: number;

  constructor(details: ApiErrorDetails, message: string, options?: ErrorOptions) {
    super(message, options);
    this.details = details;
    this.status = STATUS_BY_CODE[details.code];
  }
}

export class InvalidRequestError extends ApiError {
  constructor(message: string, fieldErrors: FieldError[] = []) {
    super({ code: 'invalidRequest', fieldErrors }, message);
  }
}

/** Also the error for another team's row, so that a response never reveals that an id exists. */
export class NotFoundError extends ApiError {
  constructor(message: string) {
    super({ code: 'notFound' }, message);
  }
}
