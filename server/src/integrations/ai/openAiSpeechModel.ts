import { callModel, createOpenAiClient, createUploadFile, type AiConfig } from './openAiClient';
import type { SpeechModel } from './types';

export function createOpenAiSpeechModel(config: AiConfig): SpeechModel {
  const client = createOpenAiClient(config);
  return {
    async transcribeAudio({ audio, vocabulary, timeoutMs }) {
      const body = {
        model: config.AI_SPEECH_MODEL,
        file: await createUploadFile(audio),
        prompt: vocabulary.join(', '),
      };
      const { text } = await callModel(timeoutMs, options => client.audio.transcriptions.create(body, options));
      return text;
    },
  };
}
