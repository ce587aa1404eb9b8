import { zodTextFormat } from 'openai/helpers/zod';
import type { Response } from 'openai/resources/responses/responses';
import { callModel, createOpenAiClient, type AiConfig } from './openAiClient';
import { ModelError, type LanguageModel, type ModelErrorReason } from './types';

// Reasoning tokens count toward this limit.
const MAX_OUTPUT_TOKENS = 8000;

function getMissingOutputReason({ status, output }: Response): ModelErrorReason {
  if (status === 'incomplete') {
    return 'truncation';
  }
  const isRefusal = output.some(item => item.type === 'message' && item.content.some(part => part.type === 'refusal'));
  return isRefusal ? 'refusal' : 'malformedOutput';
}

export function createOpenAiLanguageModel(config: AiConfig): LanguageModel {
  const client = createOpenAiClient(config);
  return {
    async generateObject({ instructions, messages, schema, timeoutMs }) {
      const body = {
        model: config.AI_LANGUAGE_MODEL,
        instructions,
        input: messages,
        text: { format: zodTextFormat(schema, 'reply') },
        max_output_tokens: MAX_OUTPUT_TOKENS,
        // The provider otherwise retains the response for 30 days.
        store: false,
      };
      const response = await callModel(timeoutMs, options => client.responses.parse(body, options));
      if (!response.output_parsed) {
        throw new ModelError(getMissingOutputReason(response));
      }
      return response.output_parsed;
    },
  };
}
