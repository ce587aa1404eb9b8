import type { PdfLink } from '@patiowright/core';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createDesign, createQuote, signUpUser, type ApiUser } from '../../apiClient';
import { getTemplateSpec } from '../../apiClient/templates';
import { test } from '../../browser/fixtures';
import { SAMPLE_COMPANY } from '../../server/seed/sampleData';
import { LONG_NAME } from '../longName';
import { createClientDesign } from '../orderSamples';
import { SCREENSHOT_DIRECTORY } from '../paths';

const PIXELS_PER_POINT = 2;

/** On Node, pdfjs-dist draws with @napi-rs/canvas, and declares no type for its factory. */
type CanvasFactory = {
  create: (width: number, height: number) => { canvas: HTMLCanvasElement & { toBuffer: (type: string) => Buffer } };
};

async function capturePdfPages({ pdfUrl }: PdfLink, name: string): Promise<void> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: await (await fetch(pdfUrl)).arrayBuffer() }).promise;
  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
    const { canvas } = (pdf.canvasFactory as CanvasFactory).create(viewport.width, viewport.height);
    await page.render({ canvas, viewport }).promise;
    await writeFile(join(SCREENSHOT_DIRECTORY, `${name}-${pageNumber}.pdf.png`), canvas.toBuffer('image/png'));
  }
  await pdf.destroy();
}

async function uploadLogo(user: ApiUser): Promise<void> {
  const form = new FormData();
  form.append('image', new Blob([new Uint8Array(await readFile('server/static/logo.png'))]), 'logo.png');
  await user.requestJson('PUT', '/v1/team/company-profile/logo', form);
}

test('the pages of the quote and plans PDFs', async ({ serverUrl }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  await user.requestJson('PUT', '/v1/team/company-profile', SAMPLE_COMPANY);
  const design = await createClientDesign(user);
  const quote = await createQuote(user, design.id);

  await capturePdfPages(await user.requestJson('POST', `/v1/quotes/${quote.id}/pdf`), 'quote');
  await capturePdfPages(await user.requestJson('POST', `/v1/quotes/${quote.id}/drawings-pdf`), 'plans');
});

test('the PDFs with a logo, long names and other scripts', async ({ serverUrl }) => {
  const user = await signUpUser(serverUrl, { plan: 'proPlus' });
  await user.requestJson('PUT', '/v1/team/company-profile', { ...SAMPLE_COMPANY, name: LONG_NAME, address: LONG_NAME });
  await uploadLogo(user);
  const design = await createClientDesign(user, {
    name: LONG_NAME,
    clientName: LONG_NAME,
    templateId: 'social-island',
  });
  const descriptions = [LONG_NAME, 'Fire pit 🔥', 'Tonir oven (թոնիր)', 'Tandoor (ਤੰਦੂਰ)'];
  const customLines = descriptions.map(description => ({ description, qty: 1, unitCents: 125_000 }));
  const quote = await createQuote(user, design.id, { customLines });

  await capturePdfPages(await user.requestJson('POST', `/v1/quotes/${quote.id}/pdf`), 'quote-long-names');
  await capturePdfPages(await user.requestJson('POST', `/v1/quotes/${quote.id}/drawings-pdf`), 'plans-long-names');
});

test('the quote PDF without a company, a client or a picture', async ({ serverUrl }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro', accountType: 'homeowner' });
  const design = await createDesign(user, { name: 'Back patio', spec: getTemplateSpec('grill-station') });
  const quote = await createQuote(user, design.id);

  await capturePdfPages(await user.requestJson('POST', `/v1/quotes/${quote.id}/pdf`), 'quote-homeowner');
});
