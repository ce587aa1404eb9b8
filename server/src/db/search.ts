import { or, sql, type Column, type SQL } from 'drizzle-orm';
import { text } from 'drizzle-orm/pg-core';

/**
 * A stored, lowercase copy of the SQL `expressions`, one to a line. ILIKE would lowercase each row during every search,
 * which takes several times as long as the comparison.
 */
export function createSearchColumn(...expressions: string[]) {
  const lines = expressions.map(expression => `coalesce(${expression}, '')`);
  return text().generatedAlwaysAs(sql.raw(`lower(${lines.join(' || chr(10) || ')})`));
}

/** Matches rows in which any of `searchColumns` contains `search`, ignoring case. A blank search matches every row. */
export function buildSearchCondition(searchColumns: Column[], search: string | undefined): SQL | undefined {
  if (!search) {
    return undefined;
  }
  return or(...searchColumns.map(column => sql`strpos(${column}, lower(${search})) > 0`));
}
