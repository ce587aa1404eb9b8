import { skipToken } from '@reduxjs/toolkit/query';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { PriceBreakdown } from '../../components/quote/PriceBreakdown';
import { QuoteActions } from '../../components/quote/QuoteActions';
import { QuoteHeader } from '../../components/quote/QuoteHeader';
import { QuoteLines } from '../../components/quote/QuoteLines';
import { QuotePlaceholder } from '../../components/quote/QuotePlaceholder';
import { QuoteTotalCard } from '../../components/quote/QuoteTotalCard';
import { formatQuoteDates, isQuoteExpired } from '../../components/quote/quoteValidity';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import type { ScreenProps } from '../../navigation/routes';
import { useGetQuoteQuery, useGetQuoteThumbnailUrlQuery } from '../../store/api/quotesApi';

/** Shows a quote from its snapshot, whatever has happened to the design and the catalog since. */
export function SavedQuoteScreen({ route }: ScreenProps<'SavedQuote'>) {
  const query = useGetQuoteQuery(route.params.quoteId);
  const quote = query.currentData;
  const { data: thumbnailUrl = null } = useGetQuoteThumbnailUrlQuery(
    quote ? { designId: quote.designId, version: quote.version } : skipToken,
  );
  if (!quote) {
    return <QuotePlaceholder query={query} />;
  }

  const { designName, spec, settings, price, client } = quote.snapshot;
  const { creationDate, expirationDate } = formatQuoteDates(quote);
  const isExpired = isQuoteExpired(quote);
  return (
    <Screen
      header={<QuoteHeader title={`Quote ${quote.number}`} subtitle={`${designName} · Version ${quote.version}`} />}
      footer={<QuoteActions pdfLabel="View PDF" canOrder={!isExpired} getQuoteId={() => quote.id} />}
    >
      <ScrollBody>
        <QuoteTotalCard spec={spec} thumbnailUrl={thumbnailUrl} totals={price.totals} />
        {isExpired ? (
          <Banner icon="calendar-remove-outline" message={`Expired on ${expirationDate}. Make a new quote to order.`} />
        ) : (
          <Banner tone="success" icon="calendar-check-outline" message={`These prices hold until ${expirationDate}.`} />
        )}
        <QuoteLines lines={price.lines} />
        <PriceBreakdown totals={price.totals} rates={settings} />
        <Card isPadded>
          {client && <KeyValueRow label="Prepared for" value={client.name} />}
          <KeyValueRow label="Date" value={creationDate} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
