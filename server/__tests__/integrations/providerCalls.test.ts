import { EventEmitter, once } from 'node:events';
import { createOrder, signUpUser, startCheckout } from '../../../dev/apiClient';
import { listPayments } from '../../src/payments/paymentQueries';
import { reconcilePayment } from '../../src/payments/reconcilePayment';
import { syncSubscription } from '../../src/subscriptions/syncSubscription';
import { setUpTestServer } from '../support/setUpServer';

const POOL_SIZE = 3;

const providerEvents = new EventEmitter();

const server = setUpTestServer({ environment: { DATABASE_POOL_SIZE: String(POOL_SIZE) } });
let providerTimeout: Promise<unknown>;
let pendingCalls: Promise<unknown>;

beforeEach(() => {
  providerTimeout = once(providerEvents, 'timeout');
});
afterEach(async () => {
  providerEvents.emit('timeout');
  await pendingCalls;
  jest.restoreAllMocks();
});

async function rejectOnTimeout(): Promise<never> {
  await providerTimeout;
  throw new Error('Provider request timed out');
}

function startCallPerConnection(startCall: () => Promise<unknown>): void {
  pendingCalls = Promise.allSettled(Array.from({ length: POOL_SIZE }, startCall));
}

test('a payment provider that hangs leaves database connections for other requests', async () => {
  const user = await signUpUser(server.baseUrl, { plan: 'pro' });
  const order = await createOrder(user);
  await startCheckout(user, order.id);
  const [payment] = await listPayments(server.context, [order.id]);
  jest.spyOn(server.fakes.paymentProvider, 'getSession').mockImplementation(rejectOnTimeout);

  startCallPerConnection(() => reconcilePayment(server.context, payment));

  expect((await server.request('GET', '/health')).status).toBe(200);
});

test('a store that hangs leaves database connections for other requests', async () => {
  const purchase = { store: 'googlePlay', purchaseId: 'token', isSandbox: false } as const;
  jest.spyOn(server.fakes.googlePlay, 'fetchSubscription').mockImplementation(rejectOnTimeout);

  startCallPerConnection(() => syncSubscription(server.context, purchase));

  expect((await server.request('GET', '/health')).status).toBe(200);
});
