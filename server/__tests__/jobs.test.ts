import { createUniqueEmail } from '../../dev/apiClient';
import { runInTransaction } from '../src/db/transaction';
import { sendEmailJob } from '../src/email/jobs';
import type { EmailMessage } from '../src/integrations/mailer/types';
import { enqueueJob } from '../src/jobs/enqueueJob';
import { SCHEDULED_JOBS } from '../src/jobs/registry';
import { setUpTestServer } from './support/setUpServer';

const server = setUpTestServer();

function buildMessage(): EmailMessage {
  return { to: createUniqueEmail(), subject: 'Subject', text: 'Text', html: '<p>Text</p>' };
}

test('a job runs with its payload after its transaction commits', async () => {
  const message = buildMessage();
  await runInTransaction(server.context, transaction => enqueueJob(transaction, sendEmailJob, message));

  await server.runJobs();

  expect(server.fakes.mailer.listEmails(message.to)).toMatchObject([message]);
});

test('a rollback removes the job', async () => {
  const message = buildMessage();
  const operation = runInTransaction(server.context, async transaction => {
    await enqueueJob(transaction, sendEmailJob, message);
    throw new Error('Operation failed');
  });
  await expect(operation).rejects.toThrow('Operation failed');

  await server.runJobs();

  expect(server.fakes.mailer.listEmails(message.to)).toEqual([]);
});

test('a failed job is retried', async () => {
  const message = buildMessage();
  jest.spyOn(server.fakes.mailer, 'sendEmail').mockRejectedValueOnce(new Error('Connection refused'));
  await enqueueJob(server.context, sendEmailJob, message);
  await server.runJobs();

  await server.runJobs();

  expect(server.fakes.mailer.listEmails(message.to)).toHaveLength(1);
});

test("a job's failure is logged without the recipient", async () => {
  const message = buildMessage();
  jest.spyOn(server.fakes.mailer, 'sendEmail').mockRejectedValueOnce(new Error(`Mailbox ${message.to} is full`));
  await enqueueJob(server.context, sendEmailJob, message);

  await server.runJobs();

  expect(server.logLines.join('')).toContain('Mailbox [email] is full');
  expect(server.logLines.join('')).not.toContain(message.to);
});

test.each(SCHEDULED_JOBS)('the scheduled job $name runs against the current schema', async job => {
  await expect(job.run(server.context)).resolves.toBeUndefined();
});
