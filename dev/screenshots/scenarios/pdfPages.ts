import type { PdfLink } from '@patiowright/core';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createQuote, signUpUser } from '../../apiClient';
import { test } from '../../browser/fixtures';
import { SAMPLE_COMPANY } from '../../server/seed/sampleData';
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

test('the pages of the quote and plans PDFs', async ({ serverUrl }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  await user.requestJson('PUT', '/v1/team/company-profile', SAMPLE_COMPANY);
  const design = await createClientDesign(user);
  const quote = await createQuote(user, design.id);

  await capturePdfPages(await user.requestJson('POST', `/v1/quotes/${quote.id}/pdf`), 'quote');
  await capturePdfPages(await user.requestJson('POST', `/v1/quotes/${quote.id}/drawings-pdf`), 'plans');
});
