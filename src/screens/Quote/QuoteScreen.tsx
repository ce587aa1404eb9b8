import { DesignErrorState } from '../../components/design/DesignErrorState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { QuoteSkeleton } from '../../components/quote/QuoteSkeleton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalDesign } from '../../hooks/useLocalDesign';
import type { ScreenProps } from '../../navigation/routes';
import { QuoteEditor } from './QuoteEditor';

export function QuoteScreen({ navigation, route }: ScreenProps<'Quote'>) {
  const { design, query } = useLocalDesign(route.params.designId);
  if (!design) {
    return (
      <QueryPlaceholder
        query={query}
        header={<ScreenHeader title="Quote" onBack={navigation.goBack} />}
        skeleton={<QuoteSkeleton label="Loading the quote" />}
        errorState={<DesignErrorState query={query} />}
      />
    );
  }
  return <QuoteEditor design={design} />;
}
