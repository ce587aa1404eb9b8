import { getPart, type PdfLink, type Quote } from '@patiowright/core';
import { createDesign, createQuote, signUpUser, type ApiUser, type SignUpOptions } from '../../../dev/apiClient';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { saveProduct } from '../../src/catalog/catalog';
import { uploadImage } from '../support/images';
import { downloadPdf } from '../support/pdf';
import { expectApiError } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

async function createUserWithQuote(options: SignUpOptions = { plan: 'pro' }): Promise<{ user: ApiUser; quote: Quote }> {
  const user = await signUpUser(server.baseUrl, options);
  const design = await createDesign(user, { name: 'Deck / bar' });
  return { user, quote: await createQuote(user, design.id) };
}

function requestQuotePdf(user: ApiUser, quote: Quote): Promise<PdfLink> {
  return user.requestJson('POST', `/v1/quotes/${quote.id}/pdf`);
}

describe.each([
  { name: "a quote's PDF", getPath: (quote: Quote) => `/v1/quotes/${quote.id}/pdf`, title: 'Deck / bar · Quote' },
  {
    name: "a quote's plans",
    getPath: (quote: Quote) => `/v1/quotes/${quote.id}/drawings-pdf`,
    title: 'Deck / bar · Plans',
  },
  {
    name: "a version's plans",
    getPath: (quote: Quote) => `/v1/designs/${quote.designId}/versions/1/drawings-pdf`,
    title: 'Deck / bar · Plans',
  },
])('$name', ({ getPath, title }) => {
  test('downloads from the returned URL without a token', async () => {
    const { user, quote } = await createUserWithQuote();

    const { pdfUrl } = await user.requestJson<PdfLink>('POST', getPath(quote));

    expect((await downloadPdf(pdfUrl)).text).toContain(title);
  });

  test('requires Pro', async () => {
    const { user, quote } = await createUserWithQuote({ plan: 'free' });

    expectApiError(await user.request('POST', getPath(quote)), 402, { code: 'planRequired', requiredPlan: 'pro' });
  });

  test('is not found by another team', async () => {
    const { quote } = await createUserWithQuote();
    const otherUser = await signUpUser(server.baseUrl, { plan: 'pro' });

    expectApiError(await otherUser.request('POST', getPath(quote)), 404, { code: 'notFound' });
  });
});

test('names the file after the design, without characters that a path reserves', async () => {
  const { user, quote } = await createUserWithQuote();

  expect((await requestQuotePdf(user, quote)).fileName).toBe(`Deck-bar-Quote-${quote.number}.pdf`);
});

test("stores a quote's PDF once", async () => {
  const { user, quote } = await createUserWithQuote();

  const firstLink = await requestQuotePdf(user, quote);
  const secondLink = await requestQuotePdf(user, quote);

  expect(new URL(secondLink.pdfUrl).pathname).toBe(new URL(firstLink.pdfUrl).pathname);
});

test('expires the URL after 15 minutes', async () => {
  const { user, quote } = await createUserWithQuote();
  const { pdfUrl } = await requestQuotePdf(user, quote);

  server.clock.advanceTime({ minutes: 15 });

  expect((await fetch(pdfUrl)).status).toBe(404);
});

test('adds a thumbnail that was uploaded after the first PDF', async () => {
  const { user, quote } = await createUserWithQuote();
  await requestQuotePdf(user, quote);
  await uploadImage(user, `/v1/designs/${quote.designId}/versions/1/thumbnail`);

  const { pdfUrl } = await requestQuotePdf(user, quote);

  expect((await downloadPdf(pdfUrl)).firstPageImageCount).toBe(1);
});

test("prints the company's logo", async () => {
  const { user, quote } = await createUserWithQuote();
  await uploadImage(user, '/v1/team/company-profile/logo');

  const { pdfUrl } = await requestQuotePdf(user, await createQuote(user, quote.designId));

  expect((await downloadPdf(pdfUrl)).firstPageImageCount).toBe(1);
});

test('keeps the quoted price of a product that has since risen and been discontinued', async () => {
  const { user, quote } = await createUserWithQuote();
  const quoteWithCover = await createQuote(user, quote.designId, { addOns: [{ sku: 'ADD-COVER', qty: 1 }] });
  await saveProduct(server.context, { ...getPart(STARTER_CATALOG, 'ADD-COVER'), priceCents: 99_900, active: false });

  const { pdfUrl } = await requestQuotePdf(user, quoteWithCover);

  expect((await downloadPdf(pdfUrl)).text).toContain('Fitted weather cover 1 $420.00');
});
