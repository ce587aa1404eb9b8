import type { Quote } from '@patiowright/core';
import type { MediaFile } from '../../media/media';
import type { QuoteImages } from './coverPage';
import { renderDrawingsPdf, type DrawingsPdfInput } from './drawingsPdf';
import { renderQuotePdf } from './quotePdf';

export type PdfRequest =
  { type: 'quote'; quote: Quote; images: QuoteImages } | { type: 'drawings'; design: DrawingsPdfInput };

/** Blocks its thread for a few hundred milliseconds, so a route calls `integrations.pdfRenderer` instead. */
export function renderDocument(request: PdfRequest): Promise<MediaFile> {
  return request.type === 'quote' ? renderQuotePdf(request.quote, request.images) : renderDrawingsPdf(request.design);
}
