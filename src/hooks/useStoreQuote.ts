import type { CreateQuoteRequest } from '@patiowright/core';
import type { ToastOptions } from '../components/toast/ToastContext';
import { useServices } from '../services/ServicesContext';
import { useCreateQuoteMutation } from '../store/api/quotesApi';
import { getErrorMessage } from '../store/http/getErrorMessage';
import { hasErrorCode } from '../store/http/requestError';
import { useScreenToast } from './useScreenToast';

type QuoteFields = Omit<CreateQuoteRequest, 'id' | 'timeZone'>;

type QuoteStorage = {
  isStoring: boolean;
  /** Resolves to the id of the stored quote, or to null after a toast. */
  storeQuote: (fields: QuoteFields) => Promise<string | null>;
};

/** `priceChangeToast` is for a screen that does not show the new total. */
export function useStoreQuote(priceChangeToast?: ToastOptions): QuoteStorage {
  const { createUuid } = useServices();
  const { showToast } = useScreenToast();
  const [createQuote, { isLoading }] = useCreateQuoteMutation();

  async function storeQuote(fields: QuoteFields): Promise<string | null> {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const { data, error } = await createQuote({ ...fields, id: createUuid(), timeZone });
    if (priceChangeToast && hasErrorCode(error, 'priceChanged')) {
      showToast(priceChangeToast);
    } else if (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
    return data?.id ?? null;
  }

  return { isStoring: isLoading, storeQuote };
}
