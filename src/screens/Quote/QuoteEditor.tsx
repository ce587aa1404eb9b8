import { formatSaveStatus } from '../../components/design/saveStatus';
import { PriceBreakdown } from '../../components/quote/PriceBreakdown';
import { QuoteHeader } from '../../components/quote/QuoteHeader';
import { QuoteTotalCard } from '../../components/quote/QuoteTotalCard';
import { useClientView } from '../../components/quote/useClientView';
import { TwoColumnScreen } from '../../components/TwoColumnScreen';
import { useIsContractor } from '../../hooks/useIsContractor';
import { useRefresh } from '../../hooks/useRefresh';
import type { LocalDesign } from '../../store/designs/localDesign';
import { DesignWarnings } from './DesignWarnings';
import { EarlierQuotes } from './EarlierQuotes';
import { EditableLines } from './extras/EditableLines';
import { QuoteFooter } from './QuoteFooter';
import { QuoteParties } from './QuoteParties';
import { RateTiles } from './rates/RateTiles';
import { usePercentField } from './rates/usePercentField';
import { SettingsNotice } from './SettingsNotice';
import { useWorkingQuote } from './useWorkingQuote';

export function QuoteEditor({ design }: { design: LocalDesign }) {
  const refreshQuote = useRefresh(['Catalog', 'Quote', { type: 'Design', id: design.id }]);
  const isContractor = useIsContractor();
  const { isClientView } = useClientView();
  const quote = useWorkingQuote(design);
  const markupField = usePercentField(quote, 'markupPct');
  const taxField = usePercentField(quote, 'taxPct');
  const fieldError = isClientView ? undefined : (markupField.error ?? taxField.error);

  return (
    <TwoColumnScreen
      header={<QuoteHeader title="Quote" designName={design.name} versionLabel={formatSaveStatus(design)} />}
      footer={<QuoteFooter quote={quote} fieldError={fieldError} />}
      first={
        <QuoteTotalCard
          spec={design.spec}
          thumbnailUrl={quote.draftPreview?.uri ?? design.thumbnailUrl}
          totals={quote.price.totals}
        />
      }
      second={
        <>
          <EditableLines quote={quote} />
          {!isClientView && <RateTiles quote={quote} markupField={markupField} taxField={taxField} />}
          <SettingsNotice quote={quote} />
          <DesignWarnings quote={quote} />
          <PriceBreakdown totals={quote.price.totals} rates={isClientView ? quote.settings : undefined} />
          {isContractor && !isClientView && <QuoteParties design={design} />}
        </>
      }
      last={design.version !== null && <EarlierQuotes designId={design.id} />}
      onRefresh={refreshQuote}
    />
  );
}
