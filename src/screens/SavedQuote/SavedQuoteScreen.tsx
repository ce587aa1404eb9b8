import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { QuoteHeader } from '../../components/quote/QuoteHeader';
import { QuoteSkeleton } from '../../components/quote/QuoteSkeleton';
import type { ScreenProps } from '../../navigation/routes';
import { useGetQuoteQuery } from '../../store/api/quotesApi';
import { SavedQuote } from './SavedQuote';

export function SavedQuoteScreen({ route }: ScreenProps<'SavedQuote'>) {
  const query = useGetQuoteQuery(route.params.quoteId);
  if (!query.currentData) {
    return (
      <QueryPlaceholder query={query} header={<QuoteHeader />} skeleton={<QuoteSkeleton label="Loading the quote" />} />
    );
  }
  return <SavedQuote quote={query.currentData} />;
}
