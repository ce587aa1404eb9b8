import type { SpeechModel } from '../../../server/src/integrations/ai/types';

const CANNED_TRANSCRIPT = 'Make it a foot longer.';

/** Returns the same transcript for every recording. */
export function createFakeSpeechModel(): SpeechModel {
  return { transcribeAudio: async () => CANNED_TRANSCRIPT };
}
