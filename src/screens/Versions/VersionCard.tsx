import { formatWholeDollars } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DesignPreview } from '../../components/design/DesignPreview';
import { formatDayAndTime } from '../../components/design/formatDay';
import { VersionChanges } from '../../components/design/VersionChanges';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../constants/layout';
import { useDesignPrice } from '../../hooks/useDesignPrice';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import type { VersionHistoryItem } from '../../store/designs/versionHistory';

export const VERSION_PREVIEW_WIDTH = 116;

const MAX_CHANGE_LINE_COUNT = 3;

type VersionCardProps = { version: VersionHistoryItem; markupPct: number; isLatest: boolean; onPress: () => void };

export function VersionCard({ version, markupPct, isLatest, onPress }: VersionCardProps) {
  const priceCents = useDesignPrice(version.spec, markupPct);
  const isWideWindow = useIsWideWindow();
  const Summary = isWideWindow ? Column : Row;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Summary gap="medium">
        <DesignPreview
          spec={version.spec}
          thumbnailUrl={version.thumbnailUrl}
          isCompact={!isWideWindow}
          style={[styles.preview, !isWideWindow && styles.compactPreview]}
        />
        <Column gap="xsmall" isFlexible={!isWideWindow}>
          <Row justify="space-between" style={styles.wrappingRow}>
            <Text variant="heading">Version {version.version}</Text>
            <Text weight="semibold" isTabular>
              {formatWholeDollars(priceCents)}
            </Text>
          </Row>
          <Row justify="space-between" style={styles.wrappingRow}>
            <Column style={styles.byline}>
              <Text variant="caption" color="textSecondary">
                {formatDayAndTime(version.createdAt)}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {version.authorName}
              </Text>
            </Column>
            {version.isWaiting && <StatusBadge label="Not synced" tone="warning" />}
            {isLatest && !version.isWaiting && <StatusBadge label="Latest" tone="success" />}
          </Row>
        </Column>
      </Summary>
      <Divider />
      <VersionChanges version={version} maxLineCount={MAX_CHANGE_LINE_COUNT} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.medium, padding: SPACING.medium },
  compactPreview: { width: VERSION_PREVIEW_WIDTH, maxWidth: '35%' },
  preview: { borderRadius: RADII.small },
  wrappingRow: { flexWrap: 'wrap', rowGap: SPACING.xxsmall },
  byline: { maxWidth: '100%' },
});
