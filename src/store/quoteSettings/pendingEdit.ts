import { quoteSettingsPatchSchema } from '@patiowright/core';
import { z } from 'zod';
import { STORAGE_KEY_PREFIXES } from '../../constants/storageKeys';
import type { KeyValueStorage } from '../../services/storage';
import { createRecordStorage, type RecordStorage } from '../storage/recordStorage';

const pendingEditSchema = z.object({
  schemaVersion: z.literal(1),
  designId: z.string(),
  patch: quoteSettingsPatchSchema,
});

/** The edits of one design's quote settings that the server has not confirmed. */
export type PendingEdit = z.infer<typeof pendingEditSchema>;

export function createPendingEditStorage(storage: KeyValueStorage): RecordStorage<PendingEdit> {
  return createRecordStorage(storage, STORAGE_KEY_PREFIXES.quoteSettingsEdit, pendingEditSchema);
}
