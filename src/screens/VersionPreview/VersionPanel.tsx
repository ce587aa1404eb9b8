import { formatOverallSize, formatWholeDollars } from '@patiowright/core';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatTimeAndAuthor } from '../../components/design/formatDay';
import { VersionChanges } from '../../components/design/VersionChanges';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MAX_SHEET_WIDTH, RADII, SCREEN_PADDING, SHADOWS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDesignPrice } from '../../hooks/useDesignPrice';
import type { VersionHistoryItem } from '../../store/designs/versionHistory';
import type { LocalDesign } from '../../store/designs/localDesign';
import { RestoreButton } from './RestoreButton';

type VersionPanelProps = { design: LocalDesign; version: VersionHistoryItem };

export function VersionPanel({ design, version }: VersionPanelProps) {
  const { colors } = useAppTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SCREEN_PADDING);
  const priceCents = useDesignPrice(version.spec, design.markupPct);

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, paddingBottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Row gap="large" align="flex-start">
          <Column isFlexible>
            <Text role="heading" variant="title">
              Version {version.version}
            </Text>
            <Text variant="caption" color="textSecondary">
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
        <VersionChanges version={version} />
      </ScrollView>
      <RestoreButton design={design} version={version} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    maxHeight: '48%',
    gap: SPACING.small,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xsmall,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.sheet,
  },
  content: { gap: SPACING.medium, paddingTop: SPACING.large, paddingBottom: SPACING.small },
});
