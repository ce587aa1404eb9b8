import type { Page } from '@patiowright/core';
import { z } from 'zod';
import { InvalidRequestError } from './ApiError';

const MAX_CURSOR_TIME_MS = Date.UTC(9999, 0);

/** The cursor of a list that is sorted by a timestamp and then by id. */
export const timeCursorSchema = z.object({ timeMs: z.int().min(0).max(MAX_CURSOR_TIME_MS), id: z.uuid() });

/** Returns the sort key after which a page starts, or undefined for the first page. */
export function decodeCursor<SortKey>(schema: z.ZodType<SortKey>, cursor: string | undefined): SortKey | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidRequestError('cursor must be a nextCursor of the same list');
  }
}

type PageOptions<Row, Item> = {
  limit: number;
  getSortKey: (row: Row) => unknown;
  serializeRow: (row: Row) => Item;
};

/** Builds a page from a query that was limited to `limit + 1` rows; the extra row signals a next page. */
export function buildPage<Row, Item>(rows: Row[], options: PageOptions<Row, Item>): Page<Item> {
  const { limit, getSortKey, serializeRow } = options;
  const items = rows.slice(0, limit).map(row => serializeRow(row));
  if (rows.length <= limit) {
    return { items, nextCursor: null };
  }
  const lastSortKey = getSortKey(rows[limit - 1]);
  return { items, nextCursor: Buffer.from(JSON.stringify(lastSortKey)).toString('base64url') };
}
