import { versionNumberSchema } from '@patiowright/core';
import { z } from 'zod';

export const designParamsSchema = z.object({ designId: z.uuid() });

export const versionParamsSchema = designParamsSchema.extend({ version: z.coerce.number().pipe(versionNumberSchema) });

export type VersionKey = z.infer<typeof versionParamsSchema>;
