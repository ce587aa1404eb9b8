import type { PdfLink } from '@patiowright/core';
import type { ApiRequest } from '../http/sendRequest';
import { api } from './api';

export type DocumentSource =
  | { type: 'quote'; quoteId: string }
  | { type: 'orderQuote' | 'orderDrawings'; orderId: string }
  | { type: 'versionDrawings'; designId: string; version: number };

function getPdfPath(source: DocumentSource): string {
  switch (source.type) {
    case 'quote':
      return `/v1/quotes/${source.quoteId}/pdf`;
    case 'orderQuote':
      return `/v1/orders/${source.orderId}/quote-pdf`;
    case 'orderDrawings':
      return `/v1/orders/${source.orderId}/drawings-pdf`;
    case 'versionDrawings':
      return `/v1/designs/${source.designId}/versions/${source.version}/drawings-pdf`;
  }
}

function buildPdfRequest(source: DocumentSource): ApiRequest {
  return { method: 'POST', path: getPdfPath(source) };
}

// A link expires within minutes, so the viewer's is not cached, and sharing requests its own.
const documentsApi = api.injectEndpoints({
  endpoints: build => ({
    getPdfLink: build.query<PdfLink, DocumentSource>({ query: buildPdfRequest, keepUnusedDataFor: 0 }),
    createPdfLink: build.mutation<PdfLink, DocumentSource>({ query: buildPdfRequest }),
  }),
});

export const { useGetPdfLinkQuery, useCreatePdfLinkMutation } = documentsApi;
