import { DesignErrorState } from '../../components/design/DesignErrorState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { QuoteHeader } from '../../components/quote/QuoteHeader';
import { QuoteSkeleton } from '../../components/quote/QuoteSkeleton';
import { useLocalDesign } from '../../hooks/useLocalDesign';
import type { ScreenProps } from '../../navigation/routes';
import { QuoteEditor } from './QuoteEditor';

export function QuoteScreen({ route }: ScreenProps<'Quote'>) {
  const { design, query } = useLocalDesign(route.params.designId);
  if (!design) {
    return (
      <QueryPlaceholder
        query={query}
        header={<QuoteHeader />}
        skeleton={<QuoteSkeleton label="Loading the quote" />}
        errorState={<DesignErrorState query={query} />}
      />
    );
  }
  return <QuoteEditor design={design} />;
}
