import { createQuoteRequestSchema, quoteListQuerySchema } from '@patiowright/core';
import type { Router } from 'express';
import { getCaller } from '../auth/caller';
import type { ServerContext } from '../context';
import { createQuote } from './createQuote';
import { quoteParamsSchema } from './params';
import { getQuote, listQuotes } from './quoteQueries';

export function registerQuoteRoutes(router: Router, context: ServerContext): void {
  router.get('/quotes', async (request, response) => {
    const query = quoteListQuerySchema.parse(request.query);
    response.json(await listQuotes(context, getCaller(request), query));
  });

  router.post('/quotes', async (request, response) => {
    const body = createQuoteRequestSchema.parse(request.body);
    response.status(201).json(await createQuote(context, getCaller(request), body));
  });

  router.get('/quotes/:quoteId', async (request, response) => {
    const { quoteId } = quoteParamsSchema.parse(request.params);
    response.json(await getQuote(context, getCaller(request), quoteId));
  });
}
