import { formatOverallSize, formatWholeDollars, getSeatCount, type DesignSpec } from '@patiowright/core';
import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';
import { SelectableCard } from '../../components/SelectableCard';
import { SeparatedText } from '../../components/SeparatedText';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useDesignPrice } from '../../hooks/useDesignPrice';
import { useFontScale } from '../../hooks/useFontScale';
import { useMe } from '../../hooks/useMe';

/** On a phone, part of the third card stays in view to show that the row scrolls. */
const MIN_CARD_WIDTH = 164;
const IMAGE_ASPECT_RATIO = 1.4;

type StartingPointCardProps = {
  name: string;
  spec: DesignSpec;
  image: ImageSourcePropType;
  isSelected: boolean;
  onPress: () => void;
};

function describeCapacity(spec: DesignSpec): string {
  const size = formatOverallSize(spec);
  const seatCount = spec.sections.reduce((count, section) => count + getSeatCount(spec, section), 0);
  return seatCount > 0 ? `${size} · Seats\u00A0${seatCount}` : size;
}

export function StartingPointCard({ name, spec, image, ...cardProps }: StartingPointCardProps) {
  const price = formatWholeDollars(useDesignPrice(spec, useMe().team.quoteDefaults.markupPct));
  const capacity = describeCapacity(spec);
  const width = MIN_CARD_WIDTH * useFontScale();
  return (
    <SelectableCard {...cardProps} label={`${name}, ${capacity}, ${price}`} hasMark style={[styles.card, { width }]}>
      <View aria-hidden style={styles.imageFrame}>
        <Image source={image} style={styles.image} />
      </View>
      <Column style={styles.caption}>
        <Text weight="semibold">{name}</Text>
        <SeparatedText variant="caption" color="textSecondary" isTabular>
          {capacity}
        </SeparatedText>
        <Text variant="caption" weight="semibold" isTabular>
          {price}
        </Text>
      </Column>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  imageFrame: { aspectRatio: IMAGE_ASPECT_RATIO },
  image: { width: '100%', height: '100%' },
  caption: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
});
