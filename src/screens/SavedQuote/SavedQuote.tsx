import type { Quote } from '@patiowright/core';
import { DetailList } from '../../components/DetailList';
import { PriceBreakdown } from '../../components/quote/PriceBreakdown';
import { QuoteActions } from '../../components/quote/QuoteActions';
import { QuoteHeader } from '../../components/quote/QuoteHeader';
import { QuoteLines } from '../../components/quote/QuoteLines';
import { QuoteTotalCard } from '../../components/quote/QuoteTotalCard';
import { formatQuoteDates, isQuoteExpired } from '../../components/quote/quoteValidity';
import { useQuoteThumbnailUrl } from '../../components/quote/useQuoteThumbnailUrl';
import { TwoColumnScreen } from '../../components/TwoColumnScreen';
import { ValidityNotice } from './ValidityNotice';

/** Shows a quote from its snapshot, whatever has happened to the design and the catalog since. */
export function SavedQuote({ quote }: { quote: Quote }) {
  const thumbnailUrl = useQuoteThumbnailUrl(quote);
  const { designName, spec, settings, price, client } = quote.snapshot;
  return (
    <TwoColumnScreen
      header={
        <QuoteHeader
          title={`Quote ${quote.number}`}
          designName={designName}
          versionLabel={`Version ${quote.version}`}
        />
      }
      footer={<QuoteActions pdfLabel="View PDF" canOrder={!isQuoteExpired(quote)} getQuoteId={() => quote.id} />}
      first={
        <>
          <QuoteTotalCard spec={spec} thumbnailUrl={thumbnailUrl} totals={price.totals} />
          <ValidityNotice quote={quote} />
        </>
      }
      second={
        <>
          <QuoteLines lines={price.lines} />
          <PriceBreakdown totals={price.totals} rates={settings} />
          <DetailList
            details={[
              { icon: 'account-outline', label: 'Prepared for', text: client?.name ?? null },
              { icon: 'calendar-outline', label: 'Date', text: formatQuoteDates(quote).creationDate },
            ]}
          />
        </>
      }
    />
  );
}
