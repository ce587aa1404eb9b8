/** The keys that lead to a value in a JSON document. The empty path is the document itself. */
export type FieldPath = string[];

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

export function listFieldPaths(document: unknown): FieldPath[] {
  const entries = isContainer(document) ? Object.entries(document) : [];
  return [[], ...entries.flatMap(([key, value]) => listFieldPaths(value).map(path => [key, ...path]))];
}

export function replaceField(document: unknown, path: FieldPath, newValue: unknown): unknown {
  const [targetKey, ...remainingPath] = path;
  if (path.length === 0 || !isContainer(document)) {
    return newValue;
  }
  const entries = Object.entries(document).map(([key, value]) => [
    key,
    key === targetKey ? replaceField(value, remainingPath, newValue) : value,
  ]);
  return Array.isArray(document) ? entries.map(([, value]) => value) : Object.fromEntries(entries);
}
