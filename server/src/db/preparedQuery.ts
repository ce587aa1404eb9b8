import type { Database } from './database';

/**
 * Calls `prepareQuery` once for each `Database`. Use it for a query that most requests run: building a query takes
 * Drizzle longer than running it takes PostgreSQL.
 */
export function definePreparedQuery<Query>(prepareQuery: (database: Database) => Query): (database: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return database => {
    const query = queryByDatabase.get(database) ?? prepareQuery(database);
    queryByDatabase.set(database, query);
    return query;
  };
}
