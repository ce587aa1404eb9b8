import { formatMoney, type DesignSpec, type QuoteTotals } from '@patiowright/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import { Card } from '../Card';
import { DesignPreview } from '../design/DesignPreview';
import { HeadlineAmount } from './HeadlineAmount';
import { useClientView } from './useClientView';

/** The total changes with each keystroke, and the drawn plan does not. */
const MemoizedPreview = memo(DesignPreview);

type QuoteTotalCardProps = { spec: DesignSpec; thumbnailUrl: string | null; totals: QuoteTotals };

export function QuoteTotalCard({ totals, ...previewProps }: QuoteTotalCardProps) {
  const { isClientView } = useClientView();
  const isStacked = useIsLandscapeWindow() || isClientView;
  return (
    <Card style={styles.card}>
      <MemoizedPreview
        {...previewProps}
        isCompact={!isStacked}
        style={isStacked ? styles.widePreview : styles.preview}
      />
      <HeadlineAmount
        label="Total"
        cents={totals.totalCents}
        caption={`${formatMoney(totals.depositCents)} deposit`}
        style={styles.total}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // A total that is too wide to stand beside the picture wraps below it.
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small, padding: SPACING.small },
  preview: { flexGrow: 5, flexBasis: 100, maxWidth: '100%', aspectRatio: 3 / 2, borderRadius: RADII.small },
  widePreview: { width: '100%', borderRadius: RADII.small },
  total: { flexGrow: 1, paddingLeft: SPACING.small, paddingVertical: SPACING.xsmall },
});
