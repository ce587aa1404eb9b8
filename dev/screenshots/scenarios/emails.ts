import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createOrder, createUniqueEmail, readInbox, sendInvitation, setOrderStatus } from '../../apiClient';
import { signUpTeamAdmin } from '../../browser/account';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { DESKTOP_VIEWPORT, signInAsStaff } from '../../browser/office';
import { ALL_FIELDS_SPEC } from '../../sampleDesigns';
import { loadDevConfig } from '../../server/environment';
import { STAFF_TEST_EMAIL } from '../../server/seed/testLogins';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../capture';
import { captureWholePage } from '../captureWebPage';
import { LONG_NAME } from '../longName';
import { createClientOrder } from '../orderSamples';

type Mailbox = { baseUrl: string; email: string };

test.use({ deviceScaleFactor: 1 });

/** An email uses the reader's installed fonts. Inter, its first choice, makes the capture the same on every computer. */
function buildFontFace(weight: number, weightName: string): string {
  const font = readFileSync(`server/fonts/Inter_${weight}${weightName}.ttf`, 'base64');
  return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${font}); }`;
}

/** Captures the newest email in `mailbox` whose subject contains `subject`. */
async function captureEmail(
  page: Page,
  name: string,
  { mailbox, subject }: { mailbox: Mailbox; subject: string },
): Promise<void> {
  const findEmail = async () =>
    (await readInbox(mailbox.baseUrl, mailbox.email)).find(email => email.subject.includes(subject));
  await expect.poll(findEmail).toBeDefined();
  await page.goto('about:blank');
  await page.setContent((await findEmail())?.html ?? '');
  await page.addStyleTag({ content: [buildFontFace(400, 'Regular'), buildFontFace(600, 'SemiBold')].join('') });
  await captureWholePage(page, name, PHONE_VIEWPORT);
  await captureWholePage(page, `${name}.small`, SMALL_PHONE_VIEWPORT);
  await captureWholePage(page, `${name}.desktop`, DESKTOP_VIEWPORT);
}

test('code emails', async ({ page, serverUrl }) => {
  const user = await signUpTeamAdmin(serverUrl);
  await captureEmail(page, 'email-sign-in-code', { mailbox: user, subject: 'sign-in code' });

  await page.goto(`${serverUrl}/account/delete`);
  await page.getByLabel('Email').fill(user.email);
  await getButton(page, 'Email me a code').click();
  await captureEmail(page, 'email-deletion-code', { mailbox: user, subject: 'deletion code' });

  await signInAsStaff(page, serverUrl);
  const staffMailbox = { baseUrl: serverUrl, email: STAFF_TEST_EMAIL };
  await captureEmail(page, 'email-office-code', { mailbox: staffMailbox, subject: 'back office code' });
});

test('order emails', async ({ page, serverUrl }) => {
  const user = await signUpTeamAdmin(serverUrl);
  const { id, number } = await createClientOrder(user);
  await captureEmail(page, 'email-order-buyer', { mailbox: user, subject: 'We received' });

  const manufacturerMailbox = { baseUrl: serverUrl, email: loadDevConfig().MANUFACTURER_EMAIL };
  await captureEmail(page, 'email-order-manufacturer', {
    mailbox: manufacturerMailbox,
    subject: `New order ${number}`,
  });

  await setOrderStatus(user, id, { status: 'cancelled', note: 'Canceled at your request.' });
  await captureEmail(page, 'email-order-cancelled', { mailbox: user, subject: 'was canceled' });
});

test('invitation email', async ({ page, serverUrl }) => {
  const { email } = await sendInvitation(await signUpTeamAdmin(serverUrl), createUniqueEmail());
  await captureEmail(page, 'email-invitation', { mailbox: { baseUrl: serverUrl, email }, subject: 'invited you' });
});

test('emails with long names', async ({ page, serverUrl }) => {
  const user = await signUpTeamAdmin(serverUrl, LONG_NAME);
  const { email } = await sendInvitation(user, createUniqueEmail());
  await captureEmail(page, 'email-invitation-long-names', {
    mailbox: { baseUrl: serverUrl, email },
    subject: 'invited you',
  });

  await createOrder(user, { design: { name: LONG_NAME, spec: ALL_FIELDS_SPEC } });
  await captureEmail(page, 'email-order-long-names', { mailbox: user, subject: 'We received' });
});
