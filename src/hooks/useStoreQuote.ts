import type { CreateQuoteRequest } from '@patiowright/core';
import { useServices } from '../services/ServicesContext';
import { useCreateQuoteMutation } from '../store/api/quotesApi';
import { getErrorMessage } from '../store/http/getErrorMessage';
import { useToast } from './useToast';

type QuoteFields = Omit<CreateQuoteRequest, 'id' | 'timeZone'>;

type QuoteStorage = {
  isStoring: boolean;
  /** Resolves to the id of the stored quote, or to null after a toast. */
  storeQuote: (fields: QuoteFields) => Promise<string | null>;
};

export function useStoreQuote(): QuoteStorage {
  const { createUuid } = useServices();
  const { showToast } = useToast();
  const [createQuote, { isLoading }] = useCreateQuoteMutation();

  async function storeQuote(fields: QuoteFields): Promise<string | null> {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const { data, error } = await createQuote({ ...fields, id: createUuid(), timeZone });
    if (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
    return data?.id ?? null;
  }

  return { isStoring: isLoading, storeQuote };
}
