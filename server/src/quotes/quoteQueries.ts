import type { Page, Quote, QuoteListQuery, QuoteSummary } from '@patiowright/core';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { getDesignRow } from '../designs/designQueries';
import { NotFoundError } from '../http/ApiError';
import { buildPage, decodeCursor, numberCursorSchema } from '../http/pagination';
import { quotes, type QuoteRow } from './schema';

function serializeQuoteSummary(row: QuoteRow): QuoteSummary {
  const { id, number, designId, version, timeZone, snapshot } = row;
  const timestamps = { createdAt: row.createdAt.toISOString(), expiresAt: row.expiresAt.toISOString() };
  return { id, number, designId, version, timeZone, ...timestamps, ...snapshot.price.totals };
}

export function serializeQuote(row: QuoteRow): Quote {
  return { ...serializeQuoteSummary(row), snapshot: row.snapshot };
}

/** The quotes of one design, newest first. */
export async function listQuotes(
  context: ServerContext,
  caller: Caller,
  query: QuoteListQuery,
): Promise<Page<QuoteSummary>> {
  const design = await getDesignRow(context, caller, query.designId);
  const cursor = decodeCursor(numberCursorSchema, query.cursor);
  const rows = await context.database
    .select()
    .from(quotes)
    .where(and(eq(quotes.designId, design.id), cursor ? lt(quotes.number, cursor) : undefined))
    .orderBy(desc(quotes.number))
    .limit(query.limit + 1);
  return buildPage(rows, { limit: query.limit, getSortKey: row => row.number, serializeRow: serializeQuoteSummary });
}

export async function getQuoteRow({ database }: ServerContext, caller: Caller, quoteId: string): Promise<QuoteRow> {
  const [row] = await database
    .select()
    .from(quotes)
    .where(and(eq(quotes.teamId, caller.teamId), eq(quotes.id, quoteId)));
  if (!row) {
    throw new NotFoundError(`Quote not found: quoteId=${quoteId}`);
  }
  return row;
}

export async function getQuote(context: ServerContext, caller: Caller, quoteId: string): Promise<Quote> {
  return serializeQuote(await getQuoteRow(context, caller, quoteId));
}
