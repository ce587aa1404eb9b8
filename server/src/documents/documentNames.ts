import type { Quote } from '@patiowright/core';

/** Keeps a title on one line of a page's footer, and a file name within 255 bytes. */
const MAX_DESIGN_NAME_LENGTH = 40;

function truncateDesignName(designName: string): string {
  const characters = [...designName];
  return characters.length > MAX_DESIGN_NAME_LENGTH
    ? `${characters.slice(0, MAX_DESIGN_NAME_LENGTH).join('')}…`
    : designName;
}

export function formatQuoteTitle({ snapshot, number }: Pick<Quote, 'snapshot' | 'number'>): string {
  return `${truncateDesignName(snapshot.designName)} · Quote ${number}`;
}

export function formatDrawingsTitle({ designName, version }: { designName: string; version: number }): string {
  return `${truncateDesignName(designName)} · Plans, version ${version}`;
}

/** Keeps only digits and letters with their marks, which every file system accepts: `Lakeview-patio-Quote-12.pdf`. */
export function formatFileName(title: string): string {
  const words = title.match(/(?:[\p{Letter}\p{Number}]\p{Mark}*)+/gu) ?? [];
  return `${words.join('-')}.pdf`;
}
