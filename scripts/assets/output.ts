import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../assets/textures');

export function resolveTexturePath(fileName: string): string {
  return path.join(OUTPUT_DIRECTORY, fileName);
}
