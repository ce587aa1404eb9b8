import type { z } from 'zod';
import type { KeyValueStorage } from '../../services/storage';
import { createPrefixedStorage } from './scopedStorage';

/** JSON records of one type, each under its own key, so that a failed or corrupt write affects only that record. */
export type RecordStorage<Value> = {
  /** Skips records that do not match the schema, and leaves them in storage. */
  readRecords: () => Value[];
  /** Throws when the device rejects the write. */
  writeRecord: (id: string, value: Value) => void;
  removeRecord: (id: string) => void;
};

export function createRecordStorage<Value>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: z.ZodType<Value>,
): RecordStorage<Value> {
  const records = createPrefixedStorage(storage, keyPrefix);

  function readValidRecord(id: string): Value[] {
    try {
      return [schema.parse(JSON.parse(records.getString(id) ?? ''))];
    } catch {
      return [];
    }
  }

  return {
    readRecords: () => records.getAllKeys().flatMap(readValidRecord),
    writeRecord: (id, value) => records.set(id, JSON.stringify(value)),
    removeRecord: id => records.remove(id),
  };
}
