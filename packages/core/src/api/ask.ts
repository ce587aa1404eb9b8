import { z } from 'zod';
import { designSpecSchema, type DesignChange, type DesignCommand, type DesignSpec } from '../design';
import { MAX_ASK_TEXT_LENGTH, MAX_NOTES_LENGTH } from './limits';
import { createReportRequestSchema } from './reports';
import { createTextSchema } from './text';

const askTextSchema = createTextSchema(MAX_ASK_TEXT_LENGTH).min(1, 'Type or say what you’d like.');

export const askFieldsSchema = z.object({ text: askTextSchema });
export const askRequestSchema = askFieldsSchema.extend({ spec: designSpecSchema });

/** The server stores no replies, so a report carries what the user saw. */
export const askReportRequestSchema = createReportRequestSchema.extend({
  requestText: askTextSchema,
  replyText: createTextSchema(MAX_NOTES_LENGTH),
});

export type AskFields = z.infer<typeof askFieldsSchema>;
export type AskRequest = z.infer<typeof askRequestSchema>;
export type AskReportRequest = z.infer<typeof askReportRequestSchema>;

export type AskReply = {
  commands: DesignCommand[];
  /** The request's design after `commands`. */
  spec: DesignSpec;
  changes: DesignChange[];
  /** A question or an answer. It is set exactly when there are no changes. */
  message: string | null;
};

export type Transcription = { text: string };
