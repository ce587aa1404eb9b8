import type { Quote } from '@patiowright/core';
import { Banner } from '../../components/Banner';
import { formatQuoteDates, isQuoteExpired } from '../../components/quote/quoteValidity';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ValidityNotice({ quote }: { quote: Quote }) {
  const navigation = useAppNavigation();
  const { expirationDate } = formatQuoteDates(quote);
  if (!isQuoteExpired(quote)) {
    return <Banner tone="success" icon="calendar-check-outline" message={`Prices hold until ${expirationDate}.`} />;
  }
  return (
    <Banner
      icon="calendar-remove-outline"
      message={`Expired on ${expirationDate}. An order needs today’s prices.`}
      action={{ label: 'New quote', onPress: () => navigation.popTo('Quote', { designId: quote.designId }) }}
    />
  );
}
