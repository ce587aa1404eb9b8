import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';
import { SelectableCard } from '../../components/SelectableCard';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';

/** On a phone, part of the third card stays in view to show that the row scrolls. */
const MIN_CARD_WIDTH = 164;
const IMAGE_ASPECT_RATIO = 1.4;

type StartingPointCardProps = {
  name: string;
  summary: string;
  image: ImageSourcePropType;
  isSelected: boolean;
  onPress: () => void;
};

export function StartingPointCard({ name, summary, image, ...cardProps }: StartingPointCardProps) {
  return (
    <SelectableCard {...cardProps} label={`${name}, ${summary}`} style={styles.card}>
      <View aria-hidden style={styles.imageFrame}>
        <Image source={image} style={styles.image} />
      </View>
      <Column style={styles.caption}>
        <Text weight="semibold">{name}</Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {summary}
        </Text>
      </Column>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, width: MIN_CARD_WIDTH },
  imageFrame: { aspectRatio: IMAGE_ASPECT_RATIO },
  image: { width: '100%', height: '100%' },
  caption: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
});
