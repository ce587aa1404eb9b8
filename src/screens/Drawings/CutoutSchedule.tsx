import { CUTOUT_NOTE, formatCutoutSize, getProductNoun, type ScheduleEntry } from '@patiowright/core';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

const KEY_BADGE_SIZE = 28;

export function CutoutSchedule({ entries }: { entries: ScheduleEntry[] }) {
  if (entries.length === 0) {
    return (
      <ListGroup>
        <ListRow
          title="No cut-outs yet"
          subtitle="Add a grill, sink or door, and its cut-out is measured here."
          leading={<IconTile icon="ruler-square" tone="dimension" />}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <ListGroup>
        <Row style={styles.header}>
          <Text role="heading" weight="semibold" isFlexible>
            Cut-outs
          </Text>
          <Text variant="caption" color="textSecondary">
            W × D × H, inches
          </Text>
        </Row>
        {entries.map(entry => (
          <ScheduleRow key={entry.key} entry={entry} />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {CUTOUT_NOTE}
      </Text>
    </>
  );
}

function ScheduleRow({ entry }: { entry: ScheduleEntry }) {
  const { colors } = useAppTheme();
  const isSizeBelowName = useIsNarrowWindow();
  const { key, product, item } = entry;
  const name = `${product.brand} ${getProductNoun(product)}${item.sideHint === 'back' ? ', back' : ''}`;
  const size = formatCutoutSize(entry);
  return (
    <ListRow
      accessible
      role="group"
      aria-label={`${key}, ${name}, ${size}`}
      title={name}
      subtitle={isSizeBelowName ? size : null}
      leading={
        <View style={[styles.keyBadge, { backgroundColor: colors.surfaceMuted }]}>
          <Text variant="badge">{key}</Text>
        </View>
      }
      trailing={
        !isSizeBelowName && (
          <Text variant="caption" color="textSecondary" align="right" style={styles.size}>
            {size}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
  keyBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: KEY_BADGE_SIZE,
    aspectRatio: 1,
    borderRadius: RADII.pill,
  },
  size: { maxWidth: '50%' },
});
