import { askRequestSchema } from '@patiowright/core';
import type { ModelReply } from '../../../../server/src/ask/modelReply';
import type { LanguageModel, ModelMessage } from '../../../../server/src/integrations/ai/types';
import { findCannedIntents } from './cannedEdits';

const UNKNOWN_REQUEST_MESSAGE =
  'This is a stand-in for the AI model, and it knows only a few requests. Try one of the suggestions.';

function createReply([requestMessage, ...retryMessages]: ModelMessage[]): ModelReply {
  if (retryMessages.length > 0) {
    return { kind: 'acceptFix' };
  }
  const { text, spec } = askRequestSchema.parse(JSON.parse(requestMessage.content));
  const intents = findCannedIntents(text, spec);
  return intents ? { kind: 'edit', intents } : { kind: 'message', message: UNKNOWN_REQUEST_MESSAGE };
}

/** Answers Ask with canned edits, and accepts every fix that it is offered. */
export function createFakeLanguageModel(): LanguageModel {
  return { generateObject: async ({ messages, schema }) => schema.parse({ reply: createReply(messages) }) };
}
