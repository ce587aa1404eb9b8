import type { Quote } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { OrderedDesign } from '../../components/order/OrderedDesign';
import { SPACING } from '../../constants/layout';
import { useLocalDesign } from '../../hooks/useLocalDesign';

export function QuoteCard({ quote }: { quote: Quote }) {
  const { designName, spec, client } = quote.snapshot;
  const { design } = useLocalDesign(quote.designId);
  const thumbnailUrl = design?.version === quote.version ? design.thumbnailUrl : null;
  return (
    <Card style={styles.card}>
      <OrderedDesign
        design={{ designName, spec, thumbnailUrl, clientName: client?.name ?? null }}
        caption={`Quote ${quote.number} · Version ${quote.version}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.medium } });
