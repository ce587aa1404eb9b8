import { buildOrderDeepLink, formatMoney, type Order } from '@patiowright/core';
import { createOrder, setOrderStatus, signUpUser, submitOrder, type ApiUser } from '../../../dev/apiClient';
import { ALL_FIELDS_SPEC } from '../../../dev/sampleDesigns';
import type { InboxEmail } from '../../../dev/server/fakes/fakeMailer';
import { setUpTestServer } from '../support/setUpServer';

const MANUFACTURER_EMAIL = 'factory@example.com';

const server = setUpTestServer({ environment: { MANUFACTURER_EMAIL } });
let user: ApiUser;

beforeAll(async () => {
  user = await signUpUser(server.baseUrl, { plan: 'pro' });
});

/** Newest first. */
async function receiveEmails(address: string, order: Order): Promise<InboxEmail[]> {
  await server.runJobs();
  const subjectPattern = new RegExp(`order ${order.number}`, 'i');
  return server.fakes.mailer.listEmails(address).filter(email => subjectPattern.test(email.subject));
}

test('the manufacturer gets one email that links to the back office', async () => {
  const order = await createOrder(user);
  await submitOrder(user, order.quoteId);

  const emails = await receiveEmails(MANUFACTURER_EMAIL, order);

  expect(emails).toMatchObject([{ text: expect.stringContaining(`/office/orders/${order.id}`) }]);
});

test("the manufacturer's email omits the client's price", async () => {
  const order = await createOrder(user, { settings: { markupPct: 20 } });

  const [{ text }] = await receiveEmails(MANUFACTURER_EMAIL, order);

  expect(text).toContain(formatMoney(order.amounts.manufacturerTotalCents));
  expect(text).not.toContain(formatMoney(order.totalCents));
});

test("the manufacturer's email lists the open warnings", async () => {
  const order = await createOrder(user, { design: { spec: ALL_FIELDS_SPEC } });

  const [{ text }] = await receiveEmails(MANUFACTURER_EMAIL, order);

  expect(text).toContain('Open design warnings:\n•');
});

test("the buyer's confirmation states the deposit as a share of the quote's total", async () => {
  const order = await createOrder(user, { settings: { markupPct: 20, depositPct: 40 } });

  const [{ text }] = await receiveEmails(user.email, order);

  expect(text).toContain(`The deposit is 40% of your quote’s ${formatMoney(order.totalCents)} total`);
});

test.each([
  ['fixed', { fixedDepositCents: 100_000 }, 'The deposit is the amount set in your quote'],
  ['capped', { markupPct: 20, depositPct: 100 }, 'so you pay only their total'],
])("the buyer's confirmation explains a %s deposit", async (_, settings, expectedText) => {
  const order = await createOrder(user, { settings });

  const [{ text }] = await receiveEmails(user.email, order);

  expect(text).toContain(expectedText);
});

test("the buyer's confirmation links to a page that opens the order in the app", async () => {
  const order = await createOrder(user);
  const [{ text }] = await receiveEmails(user.email, order);

  const page = await server.requestJson('GET', String(text.match(/\/v1\/links\/\S+/)));

  expect(page).toContain(`href="${buildOrderDeepLink({ teamId: user.team.id, orderId: order.id })}"`);
});

test.each(['/v1/links/teams/1b9d', '/v1/links/teams/1b9d/orders/6ec0'])(
  'the broken link %s is an error page',
  async path => {
    const { headers } = await server.request('GET', path);

    expect(headers.get('Content-Type')).toContain('text/html');
  },
);

test('a design named <b>Deck & bar</b> is plain text in the email', async () => {
  const order = await createOrder(user, { design: { name: '<b>Deck & bar</b>' } });

  const [{ html }] = await receiveEmails(MANUFACTURER_EMAIL, order);

  expect(html).toContain('&lt;b&gt;Deck &amp; bar&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

test("a cancellation reaches the buyer with the staff's note", async () => {
  const order = await createOrder(user);

  await setOrderStatus(user, order.id, { status: 'cancelled', note: 'As agreed by phone.' });

  const [email] = await receiveEmails(user.email, order);
  expect(email).toMatchObject({
    subject: `Order ${order.number} was canceled`,
    text: expect.stringContaining('As agreed by phone.'),
  });
});

test('the cancellation of an unpaid order promises no refund', async () => {
  const order = await createOrder(user);

  await setOrderStatus(user, order.id, { status: 'cancelled' });

  const [email] = await receiveEmails(user.email, order);
  expect(email.text).toContain('There’s no deposit to refund.');
});
