import { sql } from 'drizzle-orm';
import { createUniqueEmail } from '../../dev/apiClient';
import { sendEmailJob } from '../src/email/jobs';
import { enqueueJob } from '../src/jobs/enqueueJob';
import { acquireWorkerLease, releaseAbandonedJobs } from '../src/jobs/queueMaintenance';
import { startWorker } from '../src/jobs/startWorker';
import { JOB_CONCURRENCY } from '../src/jobs/worker';
import { createRenderFixture, requestRender } from './support/renders';
import { sendConcurrently } from './support/responses';
import { setUpTestServer } from './support/setUpServer';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

/** Returns the recipient. */
async function enqueueEmail(): Promise<string> {
  const to = createUniqueEmail();
  await enqueueJob(server.context, sendEmailJob, { to, subject: 'Subject', text: 'Text', html: '<p>Text</p>' });
  return to;
}

async function lockQueuedJobs(workerPoolId: string): Promise<void> {
  await server.context.database.execute(sql`
    update graphile_worker._private_jobs set locked_by = ${workerPoolId}, locked_at = now() - interval '1 minute'
    where locked_by is null`);
}

test('the job of a worker pool without a lease runs again', async () => {
  const recipient = await enqueueEmail();
  await lockQueuedJobs('crashed-pool');

  await releaseAbandonedJobs(server.context);
  await server.runJobs();

  expect(server.fakes.mailer.listEmails(recipient)).toHaveLength(1);
});

test('the job of a worker pool with a lease stays locked', async () => {
  const recipient = await enqueueEmail();
  await lockQueuedJobs('running-pool');
  const leaseConnection = await server.context.pool.connect();
  await acquireWorkerLease(leaseConnection, 'running-pool');

  await releaseAbandonedJobs(server.context);
  leaseConnection.release(true);
  await server.runJobs();

  expect(server.fakes.mailer.listEmails(recipient)).toEqual([]);
});

test('an email is sent while renders occupy every slot of their worker pool', async () => {
  const fixture = await createRenderFixture(server);
  await sendConcurrently(JOB_CONCURRENCY, () => requestRender(fixture));
  const recipient = await enqueueEmail();
  const sentEmail = new Promise(resolve => {
    jest.spyOn(server.fakes.mailer, 'sendEmail').mockImplementation(async message => resolve(message));
  });
  jest
    .spyOn(server.fakes.imageModel, 'editImage')
    .mockImplementation(({ image }) => sentEmail.then(() => image.content));

  const worker = startWorker(server.context);

  await expect(sentEmail.finally(worker.stop)).resolves.toMatchObject({ to: recipient });
});
