import { formatWholeDollars } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DesignPreview } from '../../components/design/DesignPreview';
import { formatTimeAndAuthor } from '../../components/design/formatDay';
import { VersionChanges } from '../../components/design/VersionChanges';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../constants/layout';
import { useDesignPrice } from '../../hooks/useDesignPrice';
import type { VersionHistoryItem } from '../../store/designs/versionHistory';

export const VERSION_PREVIEW_WIDTH = 116;

const MAX_CHANGE_LINE_COUNT = 3;

type VersionCardProps = { version: VersionHistoryItem; markupPct: number; isLatest: boolean; onPress: () => void };

export function VersionCard({ version, markupPct, isLatest, onPress }: VersionCardProps) {
  const priceCents = useDesignPrice(version.spec, markupPct);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="medium">
        <DesignPreview spec={version.spec} thumbnailUrl={version.thumbnailUrl} isCompact style={styles.preview} />
        <Column gap="xxsmall" isFlexible>
          <Row gap="xsmall" justify="space-between" style={styles.titleRow}>
            <Text variant="heading">Version {version.version}</Text>
            {version.isWaiting && <StatusBadge label="Not synced" tone="warning" />}
            {isLatest && !version.isWaiting && <StatusBadge label="Latest" tone="success" />}
          </Row>
          <Text weight="semibold" isTabular>
            {formatWholeDollars(priceCents)}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {formatTimeAndAuthor(version)}
          </Text>
        </Column>
      </Row>
      <Divider />
      <VersionChanges version={version} maxLineCount={MAX_CHANGE_LINE_COUNT} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.medium, padding: SPACING.medium },
  preview: { width: VERSION_PREVIEW_WIDTH, borderRadius: RADII.small },
  titleRow: { flexWrap: 'wrap' },
});
