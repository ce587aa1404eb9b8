import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { Integrations } from '../integrations/types';
import { getUserRow } from './users';

type AiModels = Pick<Integrations, 'languageModel' | 'speechModel' | 'imageModel'>;

export async function requireAiConsent(context: ServerContext, userId: string): Promise<void> {
  const { hasAiConsent } = await getUserRow(context, userId);
  if (!hasAiConsent) {
    throw new ApiError({ code: 'aiConsentRequired' }, `User has not consented to AI processing: userId=${userId}`);
  }
}

/** Call it for every request to the provider: the user can withdraw consent during an upload, a retry or a queue wait. */
export async function getConsentedModels(context: ServerContext, userId: string): Promise<AiModels> {
  await requireAiConsent(context, userId);
  return context.integrations;
}
