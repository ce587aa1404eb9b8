import { formatMoney, type QuoteSummary } from '@patiowright/core';
import { Banner } from '../../components/Banner';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NextPageButton } from '../../components/NextPageButton';
import { formatQuoteDates, isQuoteExpired } from '../../components/quote/quoteValidity';
import { SectionHeading } from '../../components/SectionHeading';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { flattenPages } from '../../store/api/pagination';
import { useListQuotesInfiniteQuery } from '../../store/api/quotesApi';

/** Most designs have none, so nothing stands in for the list while it loads. */
export function EarlierQuotes({ designId }: { designId: string }) {
  const isOnline = useIsOnline();
  const query = useListQuotesInfiniteQuery(designId);
  const quotes = flattenPages(query.currentData);

  if (!quotes && query.isError && isOnline) {
    const retryAction = { label: 'Retry', onPress: () => query.refetch() };
    return <Banner tone="neutral" message="We couldn’t load earlier quotes." action={retryAction} />;
  }
  if (!quotes?.length) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Earlier quotes" />
      <ListGroup>
        {quotes.map(quote => (
          <EarlierQuoteRow key={quote.id} quote={quote} />
        ))}
        {query.hasNextPage && <NextPageButton label="Show older quotes" query={query} />}
      </ListGroup>
    </>
  );
}

function EarlierQuoteRow({ quote }: { quote: QuoteSummary }) {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowWindow();
  const title = `Quote ${quote.number}`;
  const subtitle = `v${quote.version} · ${isQuoteExpired(quote) ? 'Expired' : formatQuoteDates(quote).creationDate}`;
  const total = formatMoney(quote.totalCents);
  return (
    <ListRow
      aria-label={`${title}, ${total}`}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      value={total}
      leading={!isNarrow && <IconTile icon="file-document-outline" />}
      onPress={() => navigation.navigate('SavedQuote', { quoteId: quote.id })}
    />
  );
}
