import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the path of every file under `directory`, at any depth. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
}
