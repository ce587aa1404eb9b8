import { formatOverallSize, formatWholeDollars } from '@patiowright/core';
import { ScrollView, StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { formatTimeAndAuthor } from '../../components/design/formatDay';
import { VersionChanges } from '../../components/design/VersionChanges';
import { Divider } from '../../components/Divider';
import { SeparatedText } from '../../components/SeparatedText';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '../../constants/layout';
import { useDesignPrice } from '../../hooks/useDesignPrice';
import type { VersionHistoryItem } from '../../store/designs/versionHistory';
import type { LocalDesign } from '../../store/designs/localDesign';
import { RestoreButton } from './RestoreButton';

type VersionPanelProps = { design: LocalDesign; version: VersionHistoryItem };

export function VersionPanel({ design, version }: VersionPanelProps) {
  const priceCents = useDesignPrice(version.spec, design.markupPct);

  return (
    <>
      <Row gap="large" align="flex-start" style={[styles.limitedWidth, styles.header]}>
        <Column isFlexible>
          <Text role="heading" variant="title">
            Version {version.version}
          </Text>
          <SeparatedText variant="caption" color="textSecondary" numberOfLines={2}>
            {formatTimeAndAuthor(version)}
          </SeparatedText>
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
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.limitedWidth, styles.changes]}>
        <VersionChanges version={version} />
      </ScrollView>
      <BottomBar>
        <RestoreButton design={design} version={version} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  limitedWidth: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: { padding: SCREEN_PADDING, paddingBottom: SPACING.medium },
  changes: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.medium },
});
