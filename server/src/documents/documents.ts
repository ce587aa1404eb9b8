import type { PdfLink, Quote } from '@patiowright/core';
import type { Caller } from '../auth/caller';
import { getCatalog } from '../catalog/catalog';
import type { ServerContext } from '../context';
import { getDesignRow } from '../designs/designQueries';
import type { VersionKey } from '../designs/params';
import { getVersionRow } from '../designs/versionQueries';
import { storeMedia, type MediaFile } from '../media/media';
import { createDocumentUrl } from '../media/mediaUrls';
import type { QuoteRow } from '../quotes/schema';
import { formatDrawingsTitle, formatFileName, formatQuoteTitle } from './documentNames';
import type { DrawingsPdfInput } from './pdf/drawingsPdf';
import { ensureQuotePdf } from './storedQuotePdf';

/** Renders the price-free PDF of the design as it was quoted. */
export function buildQuoteDrawingsPdf(
  { integrations }: ServerContext,
  { snapshot, version }: Pick<Quote, 'snapshot' | 'version'>,
): Promise<MediaFile> {
  return integrations.pdfRenderer.renderDocument({ type: 'drawings', design: { ...snapshot, version } });
}

export async function createQuotePdfLink(context: ServerContext, origin: string, quote: QuoteRow): Promise<PdfLink> {
  return {
    pdfUrl: createDocumentUrl(context, origin, await ensureQuotePdf(context, quote)),
    fileName: formatFileName(formatQuoteTitle(quote)),
  };
}

export function createQuoteDrawingsPdfLink(context: ServerContext, origin: string, quote: QuoteRow): Promise<PdfLink> {
  return createDrawingsPdfLink(context, origin, { ...quote.snapshot, version: quote.version });
}

export async function createVersionDrawingsPdfLink(
  context: ServerContext,
  caller: Caller,
  key: VersionKey,
): Promise<PdfLink> {
  const design = await getDesignRow(context, caller, key.designId);
  const { spec, version } = await getVersionRow(context, caller, key);
  const catalog = await getCatalog(context);
  return createDrawingsPdfLink(context, caller.origin, { designName: design.name, version, spec, catalog });
}

// No row refers to the file, so it is deleted as an orphan some time after its link has expired.
async function createDrawingsPdfLink(
  context: ServerContext,
  origin: string,
  input: DrawingsPdfInput,
): Promise<PdfLink> {
  const pdf = await context.integrations.pdfRenderer.renderDocument({ type: 'drawings', design: input });
  const mediaId = await storeMedia(context, pdf);
  return { pdfUrl: createDocumentUrl(context, origin, mediaId), fileName: formatFileName(formatDrawingsTitle(input)) };
}
