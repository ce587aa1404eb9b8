import { formatDate, type QuoteSummary } from '@patiowright/core';
import { isPast } from 'date-fns/isPast';

export function isQuoteExpired(quote: QuoteSummary): boolean {
  return isPast(quote.expiresAt);
}

/** Formats the dates in the quote's own time zone, as its PDF does. */
export function formatQuoteDates(quote: QuoteSummary): { creationDate: string; expirationDate: string } {
  return {
    creationDate: formatDate(quote.createdAt, quote.timeZone),
    expirationDate: formatDate(quote.expiresAt, quote.timeZone),
  };
}
