import { randomUUID } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';
import { ConfigError } from '../../server/src/config';
import { loadDevConfig } from './environment';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

export type TemporaryDatabase = { databaseUrl: string; dropDatabase: () => Promise<void> };

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenance(databaseUrl: string, operation: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL in .env to its address and login.',
    );
  });
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runMaintenance(databaseUrl, async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount === 0) {
      await client.query(`create database ${escapeIdentifier(databaseName)}`);
    }
  });
}

/** Creates an empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `patiowright_test_${randomUUID()}`;
  const databaseUrl = replaceDatabaseName(loadDevConfig().DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const dropStatement = `drop database ${escapeIdentifier(databaseName)} with (force)`;
  return { databaseUrl, dropDatabase: () => runMaintenance(databaseUrl, client => client.query(dropStatement)) };
}
