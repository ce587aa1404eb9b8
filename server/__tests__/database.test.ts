import { sql } from 'drizzle-orm';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/server/databases';
import { loadDevConfig } from '../../dev/server/environment';
import { createFakeIntegrations } from '../../dev/server/fakes/createFakeIntegrations';
import { STARTER_CATALOG } from '../../dev/starterCatalog';
import { getCatalog } from '../src/catalog/catalog';
import { createServerContext, type ServerContext } from '../src/context';
import { migrateDatabase } from '../src/db/migrate';
import { runInTransaction } from '../src/db/transaction';
import { sendConcurrently } from './support/responses';

const POOL_SIZE = 2;

let temporaryDatabase: TemporaryDatabase;
let contexts: ServerContext[];

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  const config = loadDevConfig({
    DATABASE_URL: temporaryDatabase.databaseUrl,
    DATABASE_POOL_SIZE: String(POOL_SIZE),
    LOG_LEVEL: 'silent',
  });
  contexts = Array.from({ length: 2 }, () => createServerContext({ config, integrations: createFakeIntegrations() }));
});

afterEach(async () => {
  await Promise.all(contexts.map(context => context.pool.end()));
  await temporaryDatabase.dropDatabase();
});

test('two servers that start together migrate the database and load the catalog once', async () => {
  await Promise.all(contexts.map(migrateDatabase));

  expect(await getCatalog(contexts[0])).toEqual(STARTER_CATALOG);
});

test('the pool recovers after losing every connection within a transaction', async () => {
  const [context] = contexts;
  const loseConnection = () =>
    runInTransaction(context, ({ database }) => database.execute(sql`select pg_terminate_backend(pg_backend_pid())`));
  await sendConcurrently(POOL_SIZE, () => expect(loseConnection()).rejects.toThrow());

  const { rowCount } = await context.database.execute(sql`select 1`);

  expect(rowCount).toBe(1);
});

test('a nested transaction joins the outer one', async () => {
  const isJoined = await runInTransaction(contexts[0], outer =>
    runInTransaction(outer, async inner => inner.database === outer.database),
  );

  expect(isJoined).toBe(true);
});
