import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { QuoteSkeleton } from '../../components/quote/QuoteSkeleton';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useGetQuoteQuery } from '../../store/api/quotesApi';
import { SavedQuote } from './SavedQuote';

export function SavedQuoteScreen({ navigation, route }: ScreenProps<'SavedQuote'>) {
  const query = useGetQuoteQuery(route.params.quoteId);
  if (!query.currentData) {
    return (
      <QueryPlaceholder
        query={query}
        header={<ScreenHeader title="Quote" onBack={navigation.goBack} />}
        skeleton={<QuoteSkeleton label="Loading the quote" />}
      />
    );
  }
  return <SavedQuote quote={query.currentData} />;
}
