import { Keyboard } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { useCreateQuoteMutation } from '../../store/api/quotesApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import type { WorkingQuote } from './useWorkingQuote';

type CreateQuoteOptions = {
  quote: WorkingQuote;
  fieldError: string | undefined;
  requestSavedVersion: () => Promise<number | null>;
};

/** Returns the function that stores the quote on the screen. It resolves to the id, or to null after a toast. */
export function useCreateQuote({
  quote,
  fieldError,
  requestSavedVersion,
}: CreateQuoteOptions): () => Promise<string | null> {
  const { createUuid } = useServices();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const [createQuote] = useCreateQuoteMutation();
  const { design, settings, price, settingsError } = quote;

  function findBlockingReason(): string | undefined {
    if (!isOnline) {
      return 'PDFs and orders need a connection. Your quote is kept on this phone.';
    }
    return fieldError ?? settingsError;
  }

  return async () => {
    Keyboard.dismiss();
    const blockingReason = findBlockingReason();
    if (blockingReason) {
      showToast({ message: blockingReason, tone: 'warning' });
      return null;
    }
    const version = await requestSavedVersion();
    if (version === null) {
      return null;
    }

    const { data, error } = await createQuote({
      ...settings,
      id: createUuid(),
      designId: design.id,
      version,
      expectedTotalCents: price.totals.totalCents,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
    if (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
    return data?.id ?? null;
  };
}
