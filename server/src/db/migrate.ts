import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { insertStarterCatalog } from '../catalog/catalog';
import type { ServerContext } from '../context';
import { migrateJobQueue } from '../jobs/worker';
import { MIGRATIONS_DIRECTORY } from '../paths';

/** Brings the database up to date. Processes that start together run this one at a time. */
export async function migrateDatabase(context: ServerContext): Promise<void> {
  const connection = await context.pool.connect();
  try {
    await connection.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client: connection }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue(context);
    await insertStarterCatalog(context);
  } finally {
    // Destroying the connection releases the advisory lock.
    connection.release(true);
  }
}
