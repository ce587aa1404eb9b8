import type { RecordStorage } from './recordStorage';

/** Returns false when the device rejects the write. */
export function tryWriteRecord<Value>(records: RecordStorage<Value>, id: string, value: Value): boolean {
  try {
    records.writeRecord(id, value);
    return true;
  } catch {
    return false;
  }
}
