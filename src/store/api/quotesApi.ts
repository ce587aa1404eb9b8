import type { CreateQuoteRequest, DesignVersion, Page, Quote, QuoteSummary } from '@patiowright/core';
import { hasErrorCode } from '../http/requestError';
import { api } from './api';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

const quotesApi = api.injectEndpoints({
  endpoints: build => ({
    listQuotes: build.infiniteQuery<Page<QuoteSummary>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: designId, pageParam }) => ({ path: '/v1/quotes', params: { designId, cursor: pageParam } }),
      providesTags: ['Quote'],
    }),
    getQuote: build.query<Quote, string>({
      query: quoteId => ({ path: `/v1/quotes/${quoteId}` }),
    }),
    getQuoteThumbnailUrl: build.query<string | null, Pick<Quote, 'designId' | 'version'>>({
      query: ({ designId, version }) => ({ path: `/v1/designs/${designId}/versions/${version}` }),
      transformResponse: (version: DesignVersion) => version.thumbnailUrl,
    }),
    createQuote: build.mutation<Quote, CreateQuoteRequest>({
      query: body => ({ method: 'POST', path: '/v1/quotes', body }),
      invalidatesTags: (_quote, error) => {
        if (hasErrorCode(error, 'priceChanged') || hasErrorCode(error, 'productDiscontinued')) {
          return ['Catalog', 'Design', 'Me'];
        }
        return error ? [] : ['Quote'];
      },
      onQueryStarted: async (_request, { dispatch, queryFulfilled }) => {
        const quote = (await queryFulfilled.catch(() => null))?.data;
        if (quote) {
          dispatch(quotesApi.util.upsertQueryEntries([{ endpointName: 'getQuote', arg: quote.id, value: quote }]));
        }
      },
    }),
  }),
});

export const { useListQuotesInfiniteQuery, useGetQuoteQuery, useGetQuoteThumbnailUrlQuery, useCreateQuoteMutation } =
  quotesApi;
