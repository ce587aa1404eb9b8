import { MAX_NAME_LENGTH } from '@patiowright/core';

const COPY_SUFFIX = / copy( \d+)?$/;
/** What is left of an emoji that a truncation has split. */
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function formatCopyName(baseName: string, copyNumber: number): string {
  const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
  const truncatedName = baseName.slice(0, MAX_NAME_LENGTH - suffix.length).replace(TRAILING_HIGH_SURROGATE, '');
  return truncatedName.trimEnd() + suffix;
}

/** Returns the first of "… copy", "… copy 2" and so on that is not in `existingNames`. */
export function getCopyName(name: string, existingNames: string[]): string {
  const baseName = name.replace(COPY_SUFFIX, '');
  let copyNumber = 1;
  while (existingNames.includes(formatCopyName(baseName, copyNumber))) {
    copyNumber += 1;
  }
  return formatCopyName(baseName, copyNumber);
}
