import { Keyboard } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreQuote } from '../../hooks/useStoreQuote';
import { useToast } from '../../hooks/useToast';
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
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const { storeQuote } = useStoreQuote();
  const { design, settings, price, settingsError } = quote;

  function findBlockingReason(): string | undefined {
    if (!isOnline) {
      return 'PDFs and orders need a connection. Your quote is kept on this device.';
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
    return storeQuote({ ...settings, designId: design.id, version, expectedTotalCents: price.totals.totalCents });
  };
}
