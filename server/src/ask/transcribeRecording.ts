import { listDictationVocabulary, type Transcription } from '@patiowright/core';
import type { Caller } from '../auth/caller';
import { getCatalog } from '../catalog/catalog';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { ModelError } from '../integrations/ai/types';
import { getConsentedModels } from '../users/aiConsent';
import { convertModelError } from './modelErrors';

// Ends before the app's upload timeout of 30 s.
const TRANSCRIPTION_TIMEOUT_MS = 25_000;
const MPEG4_SIGNATURE = { text: 'ftyp', byteOffset: 4 };

export async function transcribeRecording(
  context: ServerContext,
  caller: Caller,
  content: Buffer,
): Promise<Transcription> {
  if (content.indexOf(MPEG4_SIGNATURE.text) !== MPEG4_SIGNATURE.byteOffset) {
    throw new ApiError({ code: 'invalidAudio' }, 'audio must be an MPEG-4 (.m4a) file');
  }
  const vocabulary = listDictationVocabulary(await getCatalog(context));
  const { speechModel } = await getConsentedModels(context, caller.userId);
  try {
    const text = await speechModel.transcribeAudio({
      audio: { content, name: 'speech.m4a', mimeType: 'audio/mp4' },
      vocabulary,
      timeoutMs: TRANSCRIPTION_TIMEOUT_MS,
    });
    return { text: text.trim() };
  } catch (error) {
    if (error instanceof ModelError && error.reason === 'invalidInput') {
      throw new ApiError({ code: 'invalidAudio' }, 'The speech model could not decode audio');
    }
    throw convertModelError(error);
  }
}
