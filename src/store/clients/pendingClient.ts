import { z } from 'zod';
import { STORAGE_KEY_PREFIXES } from '../../constants/storageKeys';
import type { KeyValueStorage } from '../../services/storage';
import { createRecordStorage, type RecordStorage } from '../storage/recordStorage';

/** Has none of the form's rules, so that a record still opens after a rule has become stricter. */
const storedFieldsSchema = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  siteAddress: z.string().nullable(),
  notes: z.string().nullable(),
});

const pendingClientSchema = z.object({
  schemaVersion: z.literal(1),
  id: z.string(),
  fields: storedFieldsSchema,
  createdAt: z.iso.datetime(),
});

/** A client that was created on this phone, and that the server has not confirmed. */
export type PendingClient = z.infer<typeof pendingClientSchema>;

export function createPendingClientStorage(storage: KeyValueStorage): RecordStorage<PendingClient> {
  return createRecordStorage(storage, STORAGE_KEY_PREFIXES.pendingClient, pendingClientSchema);
}
