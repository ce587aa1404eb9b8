import { randomUUID } from 'node:crypto';
import { encodeFakeReceipt, getBillingAccount, signUpTeammate, signUpUser, type ApiUser } from '../../../dev/apiClient';
import { getPlan, PRO_PRODUCT_ID } from '../support/billing';
import { countByStatus, expectApiError, sendConcurrently } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();
let admin: ApiUser;

beforeEach(async () => {
  admin = await signUpUser(server.baseUrl);
});

/** Without a `buyer`, the proof is that of a purchase made outside the app. */
async function createProof(buyer?: ApiUser, productId = PRO_PRODUCT_ID): Promise<string> {
  const billingAccountId = buyer ? (await getBillingAccount(buyer)).id : null;
  return encodeFakeReceipt({ purchaseId: randomUUID(), productId, billingAccountId });
}

function submitProof(sender: ApiUser, proof: string, otherFields?: object) {
  return sender.request('POST', '/v1/team/billing/purchases', { store: 'appStore', proof, ...otherFields });
}

test('concurrent first requests get the same billing account id', async () => {
  const accounts = await sendConcurrently(5, () => getBillingAccount(admin));

  expect(new Set(accounts.map(account => account.id)).size).toBe(1);
});

test('a plan that the request names is ignored', async () => {
  await submitProof(admin, await createProof(admin), { plan: 'proPlus' });

  expect(await getPlan(admin)).toBe('pro');
});

test('a product that is not configured grants nothing', async () => {
  await submitProof(admin, await createProof(admin, 'unknown.product'));

  expect(await getPlan(admin)).toBe('free');
});

test('a purchase goes to the team that it was made for, even when another team sends it first', async () => {
  const otherAdmin = await signUpUser(server.baseUrl);

  const response = await submitProof(otherAdmin, await createProof(admin));

  expectApiError(response, 409, { code: 'purchaseOwnedByOtherTeam' });
  expect([await getPlan(admin), await getPlan(otherAdmin)]).toEqual(['pro', 'free']);
});

test('of five teams that claim the same receipt at once, one gets it', async () => {
  const admins = await sendConcurrently(5, () => signUpUser(server.baseUrl));
  const proof = await createProof();

  const responses = await Promise.all(admins.map(sender => submitProof(sender, proof)));

  expect(countByStatus(responses)).toEqual({ 200: 1, 409: 4 });
});

test('a member cannot claim a purchase for the team', async () => {
  const response = await submitProof(await signUpTeammate(admin), await createProof());

  expectApiError(response, 403, { code: 'adminRequired' });
});

test('a member can deliver a purchase that was made for the team', async () => {
  await submitProof(await signUpTeammate(admin), await createProof(admin));

  expect(await getPlan(admin)).toBe('pro');
});

test('the purchase of a deleted team can be claimed by another', async () => {
  const proof = await createProof(admin);
  await submitProof(admin, proof);
  await admin.requestJson('DELETE', '/v1/me');
  const newAdmin = await signUpUser(server.baseUrl);

  await submitProof(newAdmin, proof);

  expect(await getPlan(newAdmin)).toBe('pro');
});
