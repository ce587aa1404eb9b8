import { eq, isNotNull, sql } from 'drizzle-orm';
import type { Environment } from '../../src/config';
import type { ServerContext } from '../../src/context';
import { designVersions } from '../../src/designs/schema';
import { orders } from '../../src/orders/schema';
import { payments } from '../../src/payments/schema';
import { buildServer, startBuiltServer, type BuiltServer } from '../support/builtServer';
import { createDatabaseContext, insertEntitledUser } from '../support/databaseUsers';
import { startProviderMocks, type ProviderMocks } from '../support/providerMocks';
import { sendConcurrently } from '../support/responses';
import { waitUntil } from '../support/waitUntil';
import { createPostgresCluster, type PostgresCluster } from './postgresCluster';
import { startWorkload, type Acknowledgments } from './workload';

const USER_COUNT = 12;
const PAYMENTS_BETWEEN_FAULTS = 30;
const SCENARIO_TIMEOUT_MS = 400_000;

let cluster: PostgresCluster;
let context: ServerContext;
let mocks: ProviderMocks;
let servers: BuiltServer[];
let acknowledgments: Acknowledgments;

function waitForPayments(): Promise<void> {
  const paymentCount = acknowledgments.payments.length + PAYMENTS_BETWEEN_FAULTS;
  return waitUntil(`${paymentCount} payments are acknowledged`, () => acknowledgments.payments.length >= paymentCount);
}

async function isJobQueueEmpty(): Promise<boolean> {
  return (await context.database.$count(sql`graphile_worker.jobs`)) === 0;
}

function fetchHealthStatuses(): Promise<number[]> {
  return Promise.all(servers.map(async server => (await fetch(`${server.baseUrl}/health`)).status));
}

/** Kills the first server and later starts it again, as a supervisor would. */
async function crashServer(environment: Environment): Promise<void> {
  await servers[0].terminate('SIGKILL');
  await waitForPayments();
  servers[0] = await startBuiltServer({ ...environment, PORT: servers[0].port });
}

async function crashDatabase(): Promise<void> {
  await cluster.crash();
  await waitUntil('both servers report the outage', async () => !(await fetchHealthStatuses()).includes(200));
  await cluster.start();
}

function sortRows(rows: object[]): string[] {
  return rows.map(row => JSON.stringify(row)).toSorted();
}

beforeAll(async () => {
  [cluster, mocks] = await Promise.all([createPostgresCluster(), startProviderMocks(), buildServer()]);
  context = createDatabaseContext(cluster.databaseUrl);
  const environment = { ...mocks.environment, DATABASE_URL: cluster.databaseUrl };
  servers = await Promise.all([startBuiltServer(environment), startBuiltServer(environment)]);
  const users = await sendConcurrently(USER_COUNT, () => insertEntitledUser(context, servers[0].baseUrl));
  const workload = startWorkload({ baseUrls: servers.map(server => server.baseUrl), users, stripe: mocks.stripe });
  acknowledgments = workload.acknowledgments;

  try {
    await waitForPayments();
    await crashServer(environment);
    await waitForPayments();
    await crashDatabase();
    await waitForPayments();
  } finally {
    await workload.stop();
  }
  await waitUntil('the job queue is empty', isJobQueueEmpty);
}, SCENARIO_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all([...servers.map(server => server.terminate()), context.pool.end()]);
  await Promise.all([mocks.stop(), cluster.remove()]);
});

describe('after one of two servers and then PostgreSQL crashed under load', () => {
  test('both servers are healthy', async () => {
    expect(await fetchHealthStatuses()).toEqual([200, 200]);
  });

  test('each acknowledged save is stored once', async () => {
    const { designId, version, idempotencyKey } = designVersions;

    const rows = await context.database
      .select({ designId, version, idempotencyKey })
      .from(designVersions)
      .where(isNotNull(idempotencyKey));

    expect(sortRows(rows)).toEqual(sortRows(acknowledgments.saves));
  });

  test('each acknowledged order is stored once', async () => {
    const rows = await context.database.select({ id: orders.id, number: orders.number }).from(orders);

    expect(sortRows(rows)).toEqual(sortRows(acknowledgments.orders));
  });

  test('each acknowledged payment is accepted once', async () => {
    const rows = await context.database
      .select({ orderId: payments.orderId, sessionId: payments.sessionId })
      .from(payments)
      .where(eq(payments.isAccepted, true));

    expect(sortRows(rows)).toEqual(sortRows(acknowledgments.payments));
  });

  test('every order shows its deposit as paid', async () => {
    const rows = await context.database.selectDistinct({ status: orders.status }).from(orders);

    expect(rows).toEqual([{ status: 'depositPaid' }]);
  });

  test('the manufacturer received an email about every order', () => {
    const subjects = mocks.smtp.receivedEmails.map(email => email.subject).join('\n');

    const unannouncedOrders = acknowledgments.orders.filter(({ number }) => !subjects.includes(`New order ${number}:`));

    expect(unannouncedOrders).toEqual([]);
  });
});
