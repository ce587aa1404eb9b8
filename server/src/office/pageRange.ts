import { z } from 'zod';

export const PAGE_SIZE = 25;

export const pageNumberSchema = z.coerce.number().int().min(1).default(1);

export type PageRange = { pageNumber: number; pageCount: number; offset: number; totalCount: number };

/** A page beyond the end, as an old link can name, is the last page. */
export function getPageRange(requestedPageNumber: number, totalCount: number): PageRange {
  const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
  const pageNumber = Math.min(requestedPageNumber, pageCount);
  return { pageNumber, pageCount, offset: (pageNumber - 1) * PAGE_SIZE, totalCount };
}
