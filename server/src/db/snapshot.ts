import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { runInTransaction } from './transaction';

/** Runs queries that all see the database at one moment. It cannot be called within another transaction. */
export function runInSnapshot<Result>(
  context: ServerContext,
  operation: (transaction: ServerContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    await transaction.database.execute(sql`set transaction isolation level repeatable read, read only`);
    return operation(transaction);
  });
}
