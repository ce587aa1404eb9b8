import { designIntentSchema } from '@patiowright/core';
import { z } from 'zod';

// Bounds the time that resolving one reply can take.
const MAX_INTENT_COUNT = 60;

const replySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('edit'), intents: z.array(designIntentSchema).max(MAX_INTENT_COUNT) }),
  z.object({ kind: z.literal('message'), message: z.string() }),
  z.object({ kind: z.literal('acceptFix') }),
]);

/** Structured output needs an object at the root. */
export const modelOutputSchema = z.object({ reply: replySchema });

export type ModelReply = z.infer<typeof replySchema>;
