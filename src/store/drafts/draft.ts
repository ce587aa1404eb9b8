import { z } from 'zod';
import { STORAGE_KEY_PREFIXES } from '../../constants/storageKeys';
import type { KeyValueStorage } from '../../services/storage';
import { designSnapshotSchema } from '../designs/designSnapshot';
import { createRecordStorage, type RecordStorage } from '../storage/recordStorage';

const saveErrorSchema = z.object({
  code: z.enum(['designDeleted', 'planLimitExceeded', 'invalidDesign', 'storageFailed']),
  /** In the user's words. */
  message: z.string(),
});

const draftSchema = designSnapshotSchema.extend({ saveError: saveErrorSchema.nullable() });

/** Why a save did not become a version. */
export type SaveError = z.infer<typeof saveErrorSchema>;

/** The edits of one design since its last save. */
export type Draft = z.infer<typeof draftSchema>;

export const STORAGE_SAVE_ERROR: SaveError = {
  code: 'storageFailed',
  message: 'This phone is out of storage. Free up some space, then try again.',
};

export function createDraftStorage(storage: KeyValueStorage): RecordStorage<Draft> {
  return createRecordStorage(storage, STORAGE_KEY_PREFIXES.draft, draftSchema);
}
