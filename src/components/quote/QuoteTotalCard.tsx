import { formatMoney, type DesignSpec, type QuoteTotals } from '@patiowright/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { AnimatedPrice } from '../AnimatedPrice';
import { Card } from '../Card';
import { DesignPreview } from '../design/DesignPreview';
import { Column } from '../Stack';
import { Text } from '../Text';
import { useClientView } from './useClientView';

/** The total changes with each keystroke, and the drawn plan does not. */
const MemoizedPreview = memo(DesignPreview);

type QuoteTotalCardProps = { spec: DesignSpec; thumbnailUrl: string | null; totals: QuoteTotals };

export function QuoteTotalCard({ totals, ...previewProps }: QuoteTotalCardProps) {
  const { isClientView } = useClientView();
  const depositText = `${formatMoney(totals.depositCents)} deposit`;
  return (
    <Card style={styles.card}>
      <MemoizedPreview
        {...previewProps}
        isCompact={!isClientView}
        style={isClientView ? styles.widePreview : styles.preview}
      />
      <Column
        accessible
        role="group"
        aria-label={`Total ${formatMoney(totals.totalCents)}, ${depositText}`}
        style={styles.amounts}
      >
        <Text variant="caption" color="textSecondary">
          Total
        </Text>
        <AnimatedPrice cents={totals.totalCents} formatCents={formatMoney} variant="display" />
        <Text variant="caption" color="textSecondary" isTabular>
          {depositText}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A total that is too wide to stand beside the picture wraps below it.
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small, padding: SPACING.small },
  preview: { flexGrow: 3, flexBasis: 80, maxWidth: '100%', borderRadius: RADII.small },
  widePreview: { width: '100%', borderRadius: RADII.small },
  amounts: { flexGrow: 1, padding: SPACING.small, paddingRight: 0 },
});
