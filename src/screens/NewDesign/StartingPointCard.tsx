import { formatCount, formatOverallSize, formatWholeDollars, getSeatCount, type DesignSpec } from '@patiowright/core';
import { StyleSheet, type ImageSourcePropType } from 'react-native';
import { SelectableCard } from '../../components/SelectableCard';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useDesignPrice } from '../../hooks/useDesignPrice';
import { useMe } from '../../hooks/useMe';
import { StartingPointImage } from './StartingPointImage';

type StartingPointCardProps = {
  name: string;
  spec: DesignSpec;
  image: ImageSourcePropType;
  /** The card grows beyond it when its row has room. */
  width: number;
  isSelected: boolean;
  onPress: () => void;
};

export function StartingPointCard({ name, spec, image, width, ...cardProps }: StartingPointCardProps) {
  const price = formatWholeDollars(useDesignPrice(spec, useMe().team.quoteDefaults.markupPct));
  const isFurnished = spec.sections.some(section => section.items.length > 0);
  const summary = isFurnished ? price : formatCount(spec.sections.length, 'bare section');
  const size = formatOverallSize(spec);
  const seatCount = spec.sections.reduce((count, section) => count + getSeatCount(spec, section), 0);
  const seating = seatCount > 0 && `Seats ${seatCount}`;
  const label = [name, size, seating, summary].filter(Boolean).join(', ');
  return (
    <SelectableCard {...cardProps} label={label} hasMark style={[styles.card, { width }]}>
      <StartingPointImage source={image} />
      <Column style={styles.caption}>
        <Text weight="semibold">{name}</Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {size}
        </Text>
        <Row justify="space-between">
          <Text variant="caption" weight="semibold" isTabular>
            {summary}
          </Text>
          <Text variant="caption" color="textSecondary">
            {seating}
          </Text>
        </Row>
      </Column>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  caption: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
});
