import type { Page } from '@patiowright/core';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { InvalidRequestError } from './ApiError';

const MAX_CURSOR_TIME_MS = Date.UTC(9999, 0);

/** The cursor of a list that is sorted by a timestamp and then by id. */
const timeCursorSchema = z.object({ timeMs: z.int().min(0).max(MAX_CURSOR_TIME_MS), id: z.uuid() });

/** The cursor of a list that is sorted by a serial number. */
export const numberCursorSchema = z.int32().positive();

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

/** Matches the rows that follow `cursor` in descending order of `timeColumn` and `idColumn`. */
export function matchAfterTimeCursor(
  timeColumn: Column,
  idColumn: Column,
  cursor: string | undefined,
): SQL | undefined {
  const sortKey = decodeCursor(timeCursorSchema, cursor);
  return sortKey && sql`(${timeColumn}, ${idColumn}) < (${new Date(sortKey.timeMs)}, ${sortKey.id})`;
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
