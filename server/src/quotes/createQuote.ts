import type { CreateQuoteRequest, Quote } from '@patiowright/core';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { getDesignRowForUpdate } from '../designs/designQueries';
import { ApiError } from '../http/ApiError';
import { removeHomeownerMarkup } from '../quoteSettings/markup';
import { requireCustomLineEntitlement } from '../quoteSettings/settingsValidation';
import { teams } from '../teams/schema';
import { lockTeamRow } from '../teams/teams';
import { buildQuoteContent, type QuoteContent } from './quoteContent';
import { getQuote, serializeQuote } from './quoteQueries';
import { quotes, type QuoteRow } from './schema';

const QUOTE_VALIDITY_DAYS = 30;

function requireExpectedTotal({ snapshot }: QuoteContent, expectedTotalCents: number): void {
  const { totalCents } = snapshot.price.totals;
  if (totalCents !== expectedTotalCents) {
    const message = `expectedTotalCents must equal the current total ${totalCents}, received ${expectedTotalCents}`;
    throw new ApiError({ code: 'priceChanged', totalCents }, message);
  }
}

async function findReusableQuote(context: ServerContext, content: QuoteContent): Promise<QuoteRow | undefined> {
  const [quote] = await context.database
    .select()
    .from(quotes)
    .where(
      and(
        eq(quotes.designId, content.designId),
        eq(quotes.version, content.version),
        eq(quotes.snapshot, content.snapshot),
        content.logoMediaId ? eq(quotes.logoMediaId, content.logoMediaId) : isNull(quotes.logoMediaId),
        gt(quotes.expiresAt, context.clock.getCurrentTime()),
      ),
    );
  return quote;
}

async function insertQuote(
  { database, clock }: ServerContext,
  fields: QuoteContent & Pick<QuoteRow, 'id' | 'teamId' | 'timeZone'>,
): Promise<QuoteRow> {
  const [{ number }] = await database
    .update(teams)
    .set({ lastQuoteNumber: sql`${teams.lastQuoteNumber} + 1` })
    .where(eq(teams.id, fields.teamId))
    .returning({ number: teams.lastQuoteNumber });
  const createdAt = clock.getCurrentTime();
  const [quote] = await database
    .insert(quotes)
    .values({ ...fields, number, createdAt, expiresAt: addDays(createdAt, QUOTE_VALIDITY_DAYS) })
    .returning();
  return quote;
}

/** Returns a new quote, or an unexpired one with the same content. */
export function createQuote(context: ServerContext, caller: Caller, input: CreateQuoteRequest): Promise<Quote> {
  const { id, designId, version, expectedTotalCents, timeZone, ...requestedSettings } = input;
  const settings = removeHomeownerMarkup(requestedSettings, caller.accountType);
  return runInTransaction(context, async transaction => {
    await lockTeamRow(transaction, caller.teamId);
    const isRepeatedRequest = (await transaction.database.$count(quotes, eq(quotes.id, id))) > 0;
    if (isRepeatedRequest) {
      return getQuote(transaction, caller, id);
    }
    const design = await getDesignRowForUpdate(transaction, caller, designId);
    await requireCustomLineEntitlement(transaction, design, settings);
    const content = await buildQuoteContent(transaction, caller, { design, version, settings });
    requireExpectedTotal(content, expectedTotalCents);
    const quote =
      (await findReusableQuote(transaction, content)) ??
      (await insertQuote(transaction, { ...content, id, teamId: caller.teamId, timeZone }));
    return serializeQuote(quote);
  });
}
