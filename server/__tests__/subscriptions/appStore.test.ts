import {
  AutoRenewStatus,
  Environment,
  Status,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'node:crypto';
import { getBillingAccount, signUpUser, type ApiUser } from '../../../dev/apiClient';
import { enqueueSubscriptionSyncs } from '../../src/subscriptions/scheduledSync';
import { createAppleSigner } from '../support/appleSigner';
import { startAppStoreMock, type AppleSubscription } from '../support/appStoreMock';
import { getPlan, getSubscription, PRO_PLUS_PRODUCT_ID, PRO_PRODUCT_ID } from '../support/billing';
import { expectApiError } from '../support/responses';
import { setUpServer } from '../support/setUpServer';
import { APPLE_APP_ID, APPLICATION_ID } from '../support/storeEnvironments';
import { startTestServer } from '../support/testServer';

const YESTERDAY = addDays(new Date(), -1);
const RENEWAL_DATE = addDays(new Date(), 30);
const LATER_DATE = addDays(new Date(), 60);

const mock = setUpServer(startAppStoreMock);
const server = setUpServer(() => startTestServer({ integrations: { appStore: mock.appStore } }));
let user: ApiUser;

beforeEach(async () => {
  user = await signUpUser(server.baseUrl);
});

async function buyInStore(overrides: JWSTransactionDecodedPayload = {}): Promise<AppleSubscription> {
  const transaction = {
    originalTransactionId: randomUUID(),
    bundleId: APPLICATION_ID,
    environment: Environment.PRODUCTION,
    productId: PRO_PRODUCT_ID,
    expiresDate: RENEWAL_DATE.getTime(),
    appAccountToken: (await getBillingAccount(user)).id,
    ...overrides,
  };
  const subscription = { transaction };
  mock.subscriptions.add(subscription);
  return subscription;
}

function submitPurchase({ transaction }: AppleSubscription, { sender = user, signer = mock.signer } = {}) {
  return sender.request('POST', '/v1/team/billing/purchases', {
    store: 'appStore',
    proof: signer.signPayload(transaction),
  });
}

async function createSubscription(overrides?: JWSTransactionDecodedPayload): Promise<AppleSubscription> {
  const subscription = await buyInStore(overrides);
  await submitPurchase(subscription);
  return subscription;
}

async function sendNotification(
  { transaction }: AppleSubscription,
  { notificationUUID = randomUUID(), signer = mock.signer, transactionSigner = mock.signer } = {},
) {
  const { environment, bundleId } = transaction;
  const appAppleId = environment === Environment.PRODUCTION ? APPLE_APP_ID : undefined;
  const data = { environment, bundleId, appAppleId, signedTransactionInfo: transactionSigner.signPayload(transaction) };
  const signedPayload = signer.signPayload({ notificationUUID, data });
  const response = await server.request('POST', '/v1/webhooks/app-store', { signedPayload });
  await server.runJobs();
  return response;
}

describe('a purchase', () => {
  test('grants its plan until the renewal date', async () => {
    const response = await submitPurchase(await buyInStore({ productId: PRO_PLUS_PRODUCT_ID }));

    expect(response.body).toMatchObject({
      subscription: { store: 'appStore', plan: 'proPlus', expiresAt: RENEWAL_DATE.toISOString(), isRenewing: true },
    });
  });

  test('from the sandbox is checked with the sandbox API', async () => {
    await createSubscription({ environment: Environment.SANDBOX });

    expect(await getPlan(user)).toBe('pro');
  });

  test.each([
    ['for another app', { bundleId: 'com.example.other' }],
    ['from the Xcode environment', { environment: Environment.XCODE }],
  ])('%s is rejected', async (_title, overrides) => {
    expectApiError(await submitPurchase(await buyInStore(overrides)), 422, { code: 'purchaseInvalid' });
  });

  test('signed under another root certificate is rejected', async () => {
    const response = await submitPurchase(await buyInStore(), { signer: await createAppleSigner() });

    expectApiError(response, 422, { code: 'purchaseInvalid' });
  });

  test('that the store has revoked since signing it grants nothing', async () => {
    const subscription = await buyInStore();
    subscription.status = Status.REVOKED;

    await submitPurchase(subscription);

    expect(await getPlan(user)).toBe('free');
  });

  test('gets a 503 while the store fails', async () => {
    const subscription = await buyInStore();
    mock.subscriptions.delete(subscription);

    expectApiError(await submitPurchase(subscription), 503, { code: 'serviceUnavailable' });
  });

  test('sent again by a second team is refused', async () => {
    const subscription = await createSubscription();
    const secondUser = await signUpUser(server.baseUrl);

    const response = await submitPurchase(subscription, { sender: secondUser });

    expectApiError(response, 409, { code: 'purchaseOwnedByOtherTeam' });
    expect([await getPlan(user), await getPlan(secondUser)]).toEqual(['pro', 'free']);
  });

  test('that reuses a lapsed purchase id goes to the team that it was made for', async () => {
    const subscription = await createSubscription({ expiresDate: YESTERDAY.getTime() });
    const secondUser = await signUpUser(server.baseUrl);
    subscription.transaction.appAccountToken = (await getBillingAccount(secondUser)).id;
    subscription.transaction.expiresDate = RENEWAL_DATE.getTime();

    await submitPurchase(subscription, { sender: secondUser });

    expect([await getPlan(user), await getPlan(secondUser)]).toEqual(['free', 'pro']);
  });
});

describe('the log', () => {
  test('names the reason that a purchase failed verification', async () => {
    await submitPurchase(await buyInStore({ bundleId: 'com.example.other' }));

    expect(mock.logLines.at(-1)).toContain('INVALID_APP_IDENTIFIER');
  });

  test("names the status of the store's error response", async () => {
    const subscription = await buyInStore();
    mock.subscriptions.delete(subscription);

    await submitPurchase(subscription);

    expect(server.logLines).toContainEqual(expect.stringContaining('App Store request failed: status=500'));
  });
});

describe('a notification', () => {
  test.each([Environment.PRODUCTION, Environment.SANDBOX])(
    'from %s grants a purchase that the phone never sent',
    async environment => {
      await sendNotification(await buyInStore({ environment }));

      expect(await getPlan(user)).toBe('pro');
    },
  );

  test('of a renewal moves the renewal date', async () => {
    const subscription = await createSubscription();
    subscription.transaction.expiresDate = LATER_DATE.getTime();

    await sendNotification(subscription);

    expect(await getSubscription(user)).toMatchObject({ expiresAt: LATER_DATE.toISOString() });
  });

  test('of a cancellation keeps the plan until the period ends', async () => {
    const subscription = await createSubscription();
    subscription.renewal = { autoRenewStatus: AutoRenewStatus.OFF };

    await sendNotification(subscription);

    expect(await getSubscription(user)).toMatchObject({ plan: 'pro', isRenewing: false });
  });

  test('of a downgrade keeps the higher plan and schedules the lower one', async () => {
    const subscription = await createSubscription({ productId: PRO_PLUS_PRODUCT_ID });
    subscription.renewal = { autoRenewProductId: PRO_PRODUCT_ID };

    await sendNotification(subscription);

    expect(await getSubscription(user)).toMatchObject({ plan: 'proPlus', scheduledPlan: 'pro' });
  });

  test('of a downgrade marks the higher plan as ending', async () => {
    const subscription = await createSubscription({ productId: PRO_PLUS_PRODUCT_ID });
    subscription.renewal = { autoRenewProductId: PRO_PRODUCT_ID };

    await sendNotification(subscription);

    expect(await user.requestJson('GET', '/v1/me')).toMatchObject({ team: { isPlanRenewing: false } });
  });

  test('of a grace period extends access to its end', async () => {
    const subscription = await createSubscription({ expiresDate: YESTERDAY.getTime() });
    subscription.status = Status.BILLING_GRACE_PERIOD;
    subscription.renewal = { gracePeriodExpiresDate: LATER_DATE.getTime() };

    await sendNotification(subscription);

    expect(await getSubscription(user)).toMatchObject({ isInGracePeriod: true, expiresAt: LATER_DATE.toISOString() });
  });

  test.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'] as const)('of status %s ends the plan', async statusName => {
    const subscription = await createSubscription();
    subscription.status = Status[statusName];

    await sendNotification(subscription);

    expect(await getPlan(user)).toBe('free');
  });

  test('of a refund ends the plan', async () => {
    const subscription = await createSubscription();
    subscription.transaction.revocationDate = Date.now();

    await sendNotification(subscription);

    expect(await getPlan(user)).toBe('free');
  });

  test('of a reversed refund restores the plan', async () => {
    const subscription = await createSubscription({ revocationDate: Date.now() });
    subscription.transaction.revocationDate = undefined;

    await sendNotification(subscription);

    expect(await getPlan(user)).toBe('pro');
  });

  test('that is delivered twice is handled once', async () => {
    const subscription = await createSubscription();
    const notificationUUID = randomUUID();
    await sendNotification(subscription, { notificationUUID });
    subscription.status = Status.EXPIRED;

    const response = await sendNotification(subscription, { notificationUUID });

    expect([response.status, await getPlan(user)]).toEqual([200, 'pro']);
  });

  test.each(['signer', 'transactionSigner'])('with an untrusted %s is rejected', async signerName => {
    const response = await sendNotification(await buyInStore(), { [signerName]: await createAppleSigner() });

    expect([response.status, await getPlan(user)]).toEqual([401, 'free']);
  });

  test('without a transaction is accepted', async () => {
    const data = { environment: Environment.SANDBOX, bundleId: APPLICATION_ID };
    const signedPayload = mock.signer.signPayload({ notificationType: 'TEST', notificationUUID: randomUUID(), data });

    const response = await server.request('POST', '/v1/webhooks/app-store', { signedPayload });

    expect(response.status).toBe(200);
  });
});

test('the daily job finds a renewal whose notification was lost', async () => {
  const subscription = await createSubscription({ expiresDate: YESTERDAY.getTime() });
  subscription.transaction.expiresDate = RENEWAL_DATE.getTime();

  await enqueueSubscriptionSyncs(server.context);
  await server.runJobs();

  expect(await getPlan(user)).toBe('pro');
});

test('the listing URL holds the numeric id of the app', () => {
  expect(mock.appStore.listingUrl).toBe(`https://apps.apple.com/app/id${APPLE_APP_ID}`);
});
