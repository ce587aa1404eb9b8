import { z } from 'zod';
import { designSpecSchema, type DesignSpec } from '../design';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './limits';
import { createTextSchema } from './text';

export const versionNumberSchema = z.int32().positive();

/** A repeated `idempotencyKey` returns the version that its first request stored. */
export const saveVersionRequestSchema = z.object({
  idempotencyKey: createTextSchema(MAX_NAME_LENGTH).min(1),
  baseVersion: versionNumberSchema,
  spec: designSpecSchema,
  note: createTextSchema(MAX_NOTES_LENGTH).nullish(),
});

export type SaveVersionRequest = z.infer<typeof saveVersionRequestSchema>;
export type SaveVersionResponse = { version: number };

export type DesignVersion = {
  designId: string;
  version: number;
  spec: DesignSpec;
  note: string | null;
  /** Null when the author's account was deleted. */
  authorName: string | null;
  thumbnailUrl: string | null;
  createdAt: string;
};

export type UploadThumbnailResponse = { thumbnailUrl: string };
