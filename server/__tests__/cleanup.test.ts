import type { Duration } from 'date-fns';
import { getTableName, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../src/db/schema';
import { SCHEDULED_JOBS } from '../src/jobs/registry';
import { fillEveryTable } from './support/fillEveryTable';
import { setUpTestServer } from './support/setUpServer';

const RETENTIONS: [PgTable, Duration][] = [
  [schema.signInCodes, { hours: 1 }],
  [schema.staffSessions, { hours: 13 }],
  [schema.rateLimits, { days: 2 }],
  [schema.invitations, { days: 31 }],
  [schema.webhookEvents, { days: 31 }],
  [schema.renderUsages, { days: 32 }],
  [schema.sessions, { days: 91 }],
  [schema.sessionTokens, { days: 91 }],
  [schema.deviceTokens, { days: 91 }],
];
const CASES = RETENTIONS.map(([table, retention]) => ({ tableName: getTableName(table), table, retention }));

const renderDocument = async () => ({ contentType: 'application/pdf', content: Buffer.alloc(0) });
const server = setUpTestServer({ integrations: { pdfRenderer: { renderDocument } } });

beforeEach(async () => {
  server.clock.resetTime();
  await fillEveryTable(server);
});

async function runCleanupJobs(): Promise<void> {
  for (const job of SCHEDULED_JOBS.filter(({ name }) => name.startsWith('delete'))) {
    await job.run(server.context);
  }
}

function countRowsOfEveryTable(): Promise<number[]> {
  const tables = [...RETENTIONS.map(([table]) => table), schema.media, sql`graphile_worker.jobs`];
  return Promise.all(tables.map(table => server.context.database.$count(table)));
}

test('the cleanup keeps the rows that have not expired', async () => {
  const rowCounts = await countRowsOfEveryTable();

  await runCleanupJobs();

  expect(await countRowsOfEveryTable()).toEqual(rowCounts);
});

test.each(CASES)('the cleanup empties $tableName after $retention', async ({ table, retention }) => {
  server.clock.advanceTime(retention);

  await runCleanupJobs();

  expect(await server.context.database.$count(table)).toBe(0);
});

test('the cleanup deletes a job 30 days after it has failed for good', async () => {
  const { database } = server.context;
  await database.execute(sql`select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))`);
  server.clock.advanceTime({ days: 31 });

  await runCleanupJobs();

  expect(await database.$count(sql`graphile_worker.jobs`)).toBe(0);
});
