import { formatOverallSize, formatWholeDollars } from '@patiowright/core';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatTimeAndAuthor } from '../../components/design/formatDay';
import { VersionChanges } from '../../components/design/VersionChanges';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MAX_PANEL_WIDTH, RADII, SCREEN_PADDING, SHADOWS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDesignPrice } from '../../hooks/useDesignPrice';
import type { VersionHistoryItem } from '../../store/designs/versionHistory';
import type { LocalDesign } from '../../store/designs/localDesign';
import { RestoreButton } from './RestoreButton';

const MAX_PANEL_HEIGHT = 400;

type VersionPanelProps = { design: LocalDesign; version: VersionHistoryItem };

export function VersionPanel({ design, version }: VersionPanelProps) {
  const { colors } = useAppTheme();
  const maxHeight = Math.min(useWindowDimensions().height / 2, MAX_PANEL_HEIGHT);
  const paddingBottom = useSafeAreaInsets().bottom;
  const priceCents = useDesignPrice(version.spec, design.markupPct);

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, maxHeight, paddingBottom }]}>
      <Row gap="large" align="flex-start" style={styles.header}>
        <Column isFlexible>
          <Text role="heading" variant="title">
            Version {version.version}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatTimeAndAuthor(version)}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="title" isTabular>
            {formatWholeDollars(priceCents)}
          </Text>
          <Text variant="caption" weight="medium" color="dimension" isTabular>
            {formatOverallSize(version.spec)}
          </Text>
        </Column>
      </Row>
      <Divider />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.section}>
        <VersionChanges version={version} />
      </ScrollView>
      <Divider />
      <View style={styles.section}>
        <RestoreButton design={design} version={version} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.sheet,
  },
  header: { padding: SCREEN_PADDING, paddingBottom: SPACING.medium },
  section: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.medium },
});
