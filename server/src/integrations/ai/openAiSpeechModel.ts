import { callModel, createOpenAiClient, createUploadFile, type AiConfig } from './openAiClient';
import { ModelError, type SpeechModel } from './types';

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
      if (typeof text !== 'string') {
        throw new ModelError('malformedOutput');
      }
      return text;
    },
  };
}
