import { Banner } from '../../components/Banner';
import { SaveErrorBanner } from '../../components/design/SaveErrorBanner';
import { SaveFirstDialog } from '../../components/design/SaveFirstDialog';
import { QuoteActions } from '../../components/quote/QuoteActions';
import { useSaveDesign } from '../../hooks/useSaveDesign';
import { useSavedVersion } from '../../hooks/useSavedVersion';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCreateQuote } from './useCreateQuote';
import type { WorkingQuoteProps } from './useWorkingQuote';

type QuoteFooterProps = WorkingQuoteProps & { fieldError: string | undefined };

export function QuoteFooter({ quote, fieldError }: QuoteFooterProps) {
  const navigation = useAppNavigation();
  const { id, saveStatus } = quote.design;
  const saveDesign = useSaveDesign(id);
  const { savePrompt, requestSavedVersion } = useSavedVersion(id);
  const createQuote = useCreateQuote({ quote, fieldError, requestSavedVersion });

  return (
    <>
      {saveStatus === 'unsaved' && (
        <Banner
          tone="primary"
          icon="content-save-outline"
          message="Save first to send or order."
          action={{ label: 'Save', onPress: () => saveDesign(async () => quote.draftPreview) }}
        />
      )}
      <SaveErrorBanner designId={id} onSavedAsNew={designId => navigation.popTo('Designer', { designId })} />
      <QuoteActions pdfLabel="Generate PDF" canOrder getQuoteId={createQuote} />
      {savePrompt && <SaveFirstDialog {...savePrompt} />}
    </>
  );
}
