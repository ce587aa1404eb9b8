import { QuotePlaceholder } from '../../components/quote/QuotePlaceholder';
import { useLocalDesign } from '../../hooks/useLocalDesign';
import type { ScreenProps } from '../../navigation/routes';
import { QuoteEditor } from './QuoteEditor';

export function QuoteScreen({ route }: ScreenProps<'Quote'>) {
  const { design, query } = useLocalDesign(route.params.designId);
  return design ? <QuoteEditor design={design} /> : <QuotePlaceholder query={query} />;
}
