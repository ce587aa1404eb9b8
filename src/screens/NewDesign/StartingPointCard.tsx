import { formatOverallSize, formatWholeDollars, getSeatCount, type DesignSpec } from '@patiowright/core';
import { StyleSheet, type ImageSourcePropType } from 'react-native';
import { SelectableCard } from '../../components/SelectableCard';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useDesignPrice } from '../../hooks/useDesignPrice';
import { useFontScale } from '../../hooks/useFontScale';
import { useMe } from '../../hooks/useMe';
import { StartingPointImage } from './StartingPointImage';

/** On a phone, part of the third card stays in view to show that the row scrolls. */
const MIN_CARD_WIDTH = 170;

type StartingPointCardProps = {
  name: string;
  spec: DesignSpec;
  image: ImageSourcePropType;
  isSelected: boolean;
  onPress: () => void;
};

export function StartingPointCard({ name, spec, image, ...cardProps }: StartingPointCardProps) {
  const price = formatWholeDollars(useDesignPrice(spec, useMe().team.quoteDefaults.markupPct));
  const width = MIN_CARD_WIDTH * useFontScale();
  const size = formatOverallSize(spec);
  const seatCount = spec.sections.reduce((count, section) => count + getSeatCount(spec, section), 0);
  const seating = seatCount > 0 && `Seats ${seatCount}`;
  const label = [name, size, seating, price].filter(Boolean).join(', ');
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
            {price}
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
