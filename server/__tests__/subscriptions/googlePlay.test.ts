import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'node:crypto';
import { createApiClient, getBillingAccount, signUpUser, type ApiUser } from '../../../dev/apiClient';
import { getPlan, getSubscription, PRO_PLUS_PRODUCT_ID, PRO_PRODUCT_ID } from '../support/billing';
import { startGooglePlayMock, type PlayPurchase } from '../support/googlePlayMock';
import { expectApiError } from '../support/responses';
import { setUpServer } from '../support/setUpServer';
import { APPLICATION_ID } from '../support/storeEnvironments';
import { startTestServer } from '../support/testServer';

const EXPIRY_TIME = addDays(new Date(), 30).toISOString();

const mock = setUpServer(startGooglePlayMock);
const server = setUpServer(() => startTestServer({ integrations: { googlePlay: mock.googlePlay } }));
let user: ApiUser;

beforeEach(async () => {
  user = await signUpUser(server.baseUrl);
});

function buildLineItem(productId: string, overrides?: object): object {
  return { productId, expiryTime: EXPIRY_TIME, autoRenewingPlan: { autoRenewEnabled: true }, ...overrides };
}

function updatePurchase(token: string, changes: PlayPurchase): void {
  mock.purchasesByToken.set(token, { ...mock.purchasesByToken.get(token), ...changes });
}

function isAcknowledged(token: string): boolean {
  return mock.purchasesByToken.get(token)?.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
}

async function buyInStore(overrides?: PlayPurchase): Promise<string> {
  const token = randomUUID();
  updatePurchase(token, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [buildLineItem(PRO_PRODUCT_ID)],
    externalAccountIdentifiers: { obfuscatedExternalAccountId: (await getBillingAccount(user)).id },
    ...overrides,
  });
  return token;
}

function submitPurchase(token: string, sender = user) {
  return sender.request('POST', '/v1/team/billing/purchases', { store: 'googlePlay', proof: token });
}

async function createSubscription(overrides?: PlayPurchase): Promise<string> {
  const token = await buyInStore(overrides);
  await submitPurchase(token);
  return token;
}

async function sendPush(notification: object, claimOverrides?: object) {
  const client = createApiClient(server.baseUrl, { Authorization: `Bearer ${mock.signPushToken(claimOverrides)}` });
  const data = Buffer.from(JSON.stringify({ packageName: APPLICATION_ID, ...notification })).toString('base64');
  const response = await client.request('POST', '/v1/webhooks/google-play', {
    message: { messageId: randomUUID(), data },
  });
  await server.runJobs();
  return response;
}

function sendNotification(purchaseToken: string, claimOverrides?: object) {
  return sendPush({ subscriptionNotification: { purchaseToken } }, claimOverrides);
}

describe('a purchase', () => {
  test('grants its plan until the renewal date', async () => {
    const response = await submitPurchase(await buyInStore());

    expect(response.body).toMatchObject({
      subscription: { store: 'googlePlay', plan: 'pro', expiresAt: EXPIRY_TIME, isRenewing: true },
    });
  });

  test('is acknowledged once its plan is granted', async () => {
    const token = await createSubscription();

    await server.runJobs();

    expect(isAcknowledged(token)).toBe(true);
  });

  test('is acknowledged on a retry after the store fails', async () => {
    const token = await createSubscription();
    updatePurchase(token, { failureStatus: 503 });
    await server.runJobs();
    updatePurchase(token, { failureStatus: undefined });

    await server.runJobs();

    expect(isAcknowledged(token)).toBe(true);
  });

  test('that is pending is neither granted nor acknowledged', async () => {
    const token = await createSubscription({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });

    await server.runJobs();

    expect([await getPlan(user), isAcknowledged(token)]).toEqual(['free', false]);
  });

  test.each(['unknown-token', '..', 'a/b?c'])('with the token %s is rejected', async token => {
    expectApiError(await submitPurchase(token), 422, { code: 'purchaseInvalid' });
  });

  test.each([
    ['fails', { failureStatus: 503 }],
    ['answers in an unknown format', { lineItems: undefined }],
  ])('gets a 503 when the store %s', async (_title, overrides) => {
    expectApiError(await submitPurchase(await buyInStore(overrides)), 503, { code: 'serviceUnavailable' });
  });

  test('sent again by a second team is refused', async () => {
    const response = await submitPurchase(await createSubscription(), await signUpUser(server.baseUrl));

    expectApiError(response, 409, { code: 'purchaseOwnedByOtherTeam' });
  });
});

describe('a plan change', () => {
  test('ends the linked purchase, even if the store later reports it as active', async () => {
    const oldToken = await createSubscription({ lineItems: [buildLineItem(PRO_PLUS_PRODUCT_ID)] });
    await createSubscription({ linkedPurchaseToken: oldToken });

    await sendNotification(oldToken);

    expect(await getPlan(user)).toBe('pro');
  });

  test('that is pending leaves the linked purchase in effect', async () => {
    const linkedPurchaseToken = await createSubscription();

    await sendNotification(await buyInStore({ linkedPurchaseToken, subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }));

    expect(await getPlan(user)).toBe('pro');
  });

  test('that is deferred keeps the higher plan and schedules the lower one', async () => {
    const linkedPurchaseToken = await createSubscription({ lineItems: [buildLineItem(PRO_PLUS_PRODUCT_ID)] });
    const futureItem = buildLineItem(PRO_PRODUCT_ID, { expiryTime: undefined });
    const currentItem = buildLineItem(PRO_PLUS_PRODUCT_ID, { deferredItemReplacement: { productId: PRO_PRODUCT_ID } });

    await createSubscription({ linkedPurchaseToken, lineItems: [futureItem, currentItem] });

    expect(await getSubscription(user)).toMatchObject({ plan: 'proPlus', scheduledPlan: 'pro', isRenewing: true });
  });

  test('without an account id goes to the team of the linked purchase', async () => {
    const linkedPurchaseToken = await createSubscription();
    const lineItems = [buildLineItem(PRO_PLUS_PRODUCT_ID)];

    await sendNotification(await buyInStore({ linkedPurchaseToken, lineItems, externalAccountIdentifiers: undefined }));

    expect(await getPlan(user)).toBe('proPlus');
  });
});

describe('a notification', () => {
  async function changeState(stateName: string): Promise<void> {
    const token = await createSubscription();
    updatePurchase(token, { subscriptionState: `SUBSCRIPTION_STATE_${stateName}` });
    await sendNotification(token);
  }

  test('of a cancellation keeps the plan until the period ends', async () => {
    await changeState('CANCELED');

    expect(await getSubscription(user)).toMatchObject({ plan: 'pro', isRenewing: false });
  });

  test('of a grace period keeps the plan', async () => {
    await changeState('IN_GRACE_PERIOD');

    expect(await getSubscription(user)).toMatchObject({ plan: 'pro', isInGracePeriod: true });
  });

  test.each(['ON_HOLD', 'PAUSED', 'EXPIRED', 'NOT_YET_DEFINED'])('of state %s ends the plan', async stateName => {
    await changeState(stateName);

    expect(await getPlan(user)).toBe('free');
  });

  test.each([
    ['ends the plan when the store revoked it', 'SUBSCRIPTION_STATE_EXPIRED', 'free'],
    ['keeps the plan when it concerns an earlier renewal', 'SUBSCRIPTION_STATE_ACTIVE', 'pro'],
  ])('of a voided order %s', async (_title, subscriptionState, expectedPlan) => {
    const purchaseToken = await createSubscription();
    updatePurchase(purchaseToken, { subscriptionState });

    await sendPush({ voidedPurchaseNotification: { purchaseToken } });

    expect(await getPlan(user)).toBe(expectedPlan);
  });

  test('of a resubscription in the Play Store grants the plan to the earlier team', async () => {
    const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: (await getBillingAccount(user)).id };
    const outOfAppPurchaseContext = { expiredExternalAccountIdentifiers };

    await sendNotification(await buyInStore({ externalAccountIdentifiers: undefined, outOfAppPurchaseContext }));

    expect(await getPlan(user)).toBe('pro');
  });

  test('of a purchase that no team owns leaves it unacknowledged', async () => {
    const token = await buyInStore({ externalAccountIdentifiers: { obfuscatedExternalAccountId: 'not-a-uuid' } });

    await sendNotification(token);

    expect(isAcknowledged(token)).toBe(false);
  });

  test.each([{ email: 'other@example.com' }, { email_verified: false }, { aud: 'other-audience' }])(
    'whose token has %j is rejected',
    async claimOverrides => {
      const response = await sendNotification(await buyInStore(), claimOverrides);

      expect([response.status, await getPlan(user)]).toEqual([401, 'free']);
    },
  );

  test('for another package is ignored', async () => {
    const subscriptionNotification = { purchaseToken: await buyInStore() };

    const response = await sendPush({ packageName: 'com.example.other', subscriptionNotification });

    expect([response.status, await getPlan(user)]).toEqual([200, 'free']);
  });

  test('of an unknown kind is accepted', async () => {
    const response = await sendPush({ testNotification: { version: '1.0' } });

    expect(response.status).toBe(200);
  });
});

test('the listing URL holds the package name', () => {
  expect(mock.googlePlay.listingUrl).toBe(`https://play.google.com/store/apps/details?id=${APPLICATION_ID}`);
});
