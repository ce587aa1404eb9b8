import { ilike, or, type Column, type SQL } from 'drizzle-orm';

/** Matches rows in which any of `columns` contains `search`, ignoring case. A blank search matches every row. */
export function buildSearchCondition(columns: (Column | SQL)[], search: string | undefined): SQL | undefined {
  if (!search) {
    return undefined;
  }
  const escapedSearch = search.replace(/[\\%_]/g, '\\$&');
  return or(...columns.map(column => ilike(column, `%${escapedSearch}%`)));
}
