import { ApiError } from '../http/ApiError';
import { ModelError } from '../integrations/ai/types';

/** The provider's 429 is not passed on: it is our quota that is used up, not the caller's. */
export function convertModelError(error: unknown): unknown {
  if (!(error instanceof ModelError)) {
    return error;
  }
  return new ApiError({ code: error.reason === 'timeout' ? 'aiTimeout' : 'aiUnavailable' }, error.message, {
    cause: error.cause,
  });
}
