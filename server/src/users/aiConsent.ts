import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { getUserRow } from './users';

/** Call it before a user's text, recording or photo is sent to the AI provider. */
export async function requireAiConsent(context: ServerContext, userId: string): Promise<void> {
  const { hasAiConsent } = await getUserRow(context, userId);
  if (!hasAiConsent) {
    throw new ApiError({ code: 'aiConsentRequired' }, `User has not consented to AI processing: userId=${userId}`);
  }
}
