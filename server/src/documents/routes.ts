import type { Feature } from '@patiowright/core';
import { secondsInMinute } from 'date-fns/constants';
import type { Request, Router } from 'express';
import { getCaller, type Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { versionParamsSchema } from '../designs/params';
import { getOrderRecord } from '../orders/orderRecords';
import { orderParamsSchema } from '../orders/params';
import { quoteParamsSchema } from '../quotes/params';
import { getQuoteRow } from '../quotes/quoteQueries';
import type { QuoteRow } from '../quotes/schema';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimits';
import { requireEntitlement } from '../subscriptions/subscriptions';
import { createQuoteDrawingsPdfLink, createQuotePdfLink, createVersionDrawingsPdfLink } from './documents';

// Rendering a PDF takes far more processor time than any other request.
const PDFS_PER_USER: RateLimit = { name: 'pdfsPerUser', maxCount: 20, windowSeconds: secondsInMinute };

async function authorizePdfRequest(context: ServerContext, request: Request, feature: Feature): Promise<Caller> {
  const caller = getCaller(request);
  await requireEntitlement(context, caller.teamId, feature);
  await consumeRateLimit(context, PDFS_PER_USER, caller.userId);
  return caller;
}

/** Needs no plan, because a team that has left Pro keeps the documents of its orders. */
async function getOrderedQuote(context: ServerContext, request: Request): Promise<QuoteRow> {
  const caller = getCaller(request);
  await consumeRateLimit(context, PDFS_PER_USER, caller.userId);
  const order = await getOrderRecord(context, orderParamsSchema.parse(request.params).orderId, caller.teamId);
  return getQuoteRow(context, caller, order.quoteId);
}

export function registerDocumentRoutes(router: Router, context: ServerContext): void {
  router.post('/quotes/:quoteId/pdf', async (request, response) => {
    const caller = await authorizePdfRequest(context, request, 'quotePdf');
    const quote = await getQuoteRow(context, caller, quoteParamsSchema.parse(request.params).quoteId);
    response.json(await createQuotePdfLink(context, caller.origin, quote));
  });

  router.post('/quotes/:quoteId/drawings-pdf', async (request, response) => {
    const caller = await authorizePdfRequest(context, request, 'drawings');
    const quote = await getQuoteRow(context, caller, quoteParamsSchema.parse(request.params).quoteId);
    response.json(await createQuoteDrawingsPdfLink(context, caller.origin, quote));
  });

  router.post('/orders/:orderId/quote-pdf', async (request, response) => {
    const quote = await getOrderedQuote(context, request);
    response.json(await createQuotePdfLink(context, getCaller(request).origin, quote));
  });

  router.post('/orders/:orderId/drawings-pdf', async (request, response) => {
    const quote = await getOrderedQuote(context, request);
    response.json(await createQuoteDrawingsPdfLink(context, getCaller(request).origin, quote));
  });

  router.post('/designs/:designId/versions/:version/drawings-pdf', async (request, response) => {
    const caller = await authorizePdfRequest(context, request, 'drawings');
    response.json(await createVersionDrawingsPdfLink(context, caller, versionParamsSchema.parse(request.params)));
  });
}
