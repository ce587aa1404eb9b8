import { is } from 'drizzle-orm';
import { PgTransaction } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../context';
import { createDatabase } from './database';

/** Runs `operation` with a context whose `database` is a transaction. A nested call joins the outer transaction. */
export async function runInTransaction<Result>(
  context: ServerContext,
  operation: (transaction: ServerContext) => Promise<Result>,
): Promise<Result> {
  if (is(context.database, PgTransaction)) {
    return operation(context);
  }
  // Drizzle does not release a pooled connection whose BEGIN fails, so a PostgreSQL restart would exhaust the pool.
  const connection = await context.pool.connect();
  try {
    return await createDatabase(connection).transaction(database => operation({ ...context, database }));
  } finally {
    connection.release();
  }
}
