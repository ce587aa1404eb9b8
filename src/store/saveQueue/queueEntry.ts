import { z } from 'zod';
import { STORAGE_KEY_PREFIXES } from '../../constants/storageKeys';
import type { KeyValueStorage } from '../../services/storage';
import { designSnapshotSchema } from '../designs/designSnapshot';
import { createRecordStorage, type RecordStorage } from '../storage/recordStorage';

const queueEntrySchema = designSnapshotSchema.extend({
  /** Also the idempotency key of a `saveVersion` request. */
  id: z.string(),
  type: z.enum(['createDesign', 'saveVersion']),
  /** Orders the entries. A timestamp would not, because the device's clock can be set back. */
  sequence: z.int(),
  note: z.string().nullable(),
});

export type QueueEntry = z.infer<typeof queueEntrySchema>;

export function createQueueStorage(storage: KeyValueStorage): RecordStorage<QueueEntry> {
  return createRecordStorage(storage, STORAGE_KEY_PREFIXES.queueEntry, queueEntrySchema);
}
