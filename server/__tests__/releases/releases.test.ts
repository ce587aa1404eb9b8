import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'drizzle-orm';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { signInUser, type ApiUser } from '../../../dev/apiClient';
import { payments } from '../../src/payments/schema';
import { setUpTestServer } from '../support/setUpServer';
import { startTestServer } from '../support/testServer';
import { FIXTURE_DIRECTORY, FIXTURE_ENVIRONMENT, readReleaseFixture } from './releaseFixture';

const RELEASE_VERSIONS = readdirSync(FIXTURE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.sql'))
  .map(fileName => basename(fileName, '.sql'));

describe.each(RELEASE_VERSIONS)('the migrated database of release %s', releaseVersion => {
  const { dump, recording } = readReleaseFixture(releaseVersion);
  const server = setUpTestServer({ dump, environment: FIXTURE_ENVIRONMENT });
  let user: ApiUser;

  beforeAll(async () => {
    server.clock.advanceTime({ seconds: differenceInSeconds(recording.recordedAt, new Date()) });
    user = await signInUser(server.baseUrl, recording.email);
  });

  test('had rows in every table', () => {
    const filledTables = new Set(dump.match(/(?<=^INSERT INTO public\.)\w+/gm));

    expect(filledTables).toEqual(new Set(dump.match(/(?<=^CREATE TABLE public\.)\w+/gm)));
  });

  test.each(Object.entries(recording.responseByPath))('answers GET %s as it did', async (path, recordedResponse) => {
    expect(await user.requestJson('GET', path)).toMatchObject(recordedResponse);
  });

  test('completes the jobs that were queued', async () => {
    const workerServer = await startTestServer({ dump });
    const { database } = workerServer.context;
    workerServer.fakes.paymentProvider.restoreSessions(await database.select().from(payments));
    await database.execute(
      sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`,
    );

    await workerServer.runJobs();

    const remainingJobCount = await database.$count(sql`graphile_worker.jobs`);
    await workerServer.stop();
    expect(remainingJobCount).toBe(0);
  });
});
