import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { ServerConfig } from '../config';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(config: ServerConfig, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners a PostgreSQL restart would end the process. The pool replaces the connections.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', connection => connection.on('error', logConnectionError));
  return pool;
}

export function createDatabase(client: Pool | PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}
