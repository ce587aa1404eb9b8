import { sql } from 'drizzle-orm';
import type { TestServer } from './testServer';
import { waitUntil } from './waitUntil';

export function waitForBlockedQuery({ context }: TestServer, queryCount = 1): Promise<void> {
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;
  return waitUntil(
    `${queryCount} or more queries are blocked by a lock`,
    async () => (await context.database.$count(sql`pg_stat_activity`, isBlocked)) >= queryCount,
  );
}
