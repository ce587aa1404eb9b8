import type { Design, QuoteDefaults, QuoteSettingsPatch } from '@patiowright/core';
import { api } from './api';

/** A design's settings are read from the design. Edits are sent by `startSettingsSync` only. */
export const quoteSettingsApi = api.injectEndpoints({
  endpoints: build => ({
    patchQuoteSettings: build.mutation<Design, { designId: string; patch: QuoteSettingsPatch }>({
      query: ({ designId, patch }) => ({
        method: 'PATCH',
        path: `/v1/designs/${designId}/quote-settings`,
        body: patch,
      }),
    }),
    saveQuoteDefaults: build.mutation<QuoteDefaults, QuoteDefaults>({
      query: body => ({ method: 'PUT', path: '/v1/team/quote-defaults', body }),
      invalidatesTags: ['Me'],
    }),
  }),
});

export const { useSaveQuoteDefaultsMutation } = quoteSettingsApi;
