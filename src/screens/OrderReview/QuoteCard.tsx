import type { Quote } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { OrderedDesign } from '../../components/order/OrderedDesign';
import { useQuoteThumbnailUrl } from '../../components/quote/useQuoteThumbnailUrl';
import { SPACING } from '../../constants/layout';
import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';

export function QuoteCard({ quote }: { quote: Quote }) {
  const { designName, spec, client } = quote.snapshot;
  const thumbnailUrl = useQuoteThumbnailUrl(quote);
  const isLandscape = useIsLandscapeWindow();
  return (
    <Card style={styles.card}>
      <OrderedDesign
        design={{ designName, spec, thumbnailUrl, clientName: client?.name ?? null }}
        caption={`Quote ${quote.number} · Version ${quote.version}`}
        isStacked={isLandscape}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.medium } });
