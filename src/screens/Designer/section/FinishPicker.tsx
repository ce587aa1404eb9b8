import { useRef } from 'react';
import { Image, StyleSheet, View, type ImageSourcePropType, type ScrollView } from 'react-native';
import { HorizontalScroll } from '../../../components/HorizontalScroll';
import { SelectableCard } from '../../../components/SelectableCard';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { useFontScale } from '../../../hooks/useFontScale';

export type FinishOption = {
  id: string;
  name: string;
  priceLabel?: string;
  image?: ImageSourcePropType;
  color?: string;
};

type FinishPickerProps = { title: string; options: FinishOption[]; selectedId: string; onSelect: (id: string) => void };

const CARD_WIDTH = 104;
const SWATCH_HEIGHT = 60;

export function FinishPicker({ title, options, selectedId, onSelect }: FinishPickerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const cardWidth = CARD_WIDTH * useFontScale();

  const revealSelectedOption = () => {
    const precedingIndex = Math.max(0, options.findIndex(option => option.id === selectedId) - 1);
    scrollRef.current?.scrollTo({ x: precedingIndex * (cardWidth + SPACING.small), animated: false });
  };

  return (
    <Column gap="small">
      <Text role="heading" weight="semibold">
        {title}
      </Text>
      <HorizontalScroll
        ref={scrollRef}
        role="radiogroup"
        aria-label={title}
        contentContainerStyle={styles.growing}
        onContentSizeChange={revealSelectedOption}
      >
        {options.map(({ id, name, priceLabel, image, color }) => (
          <SelectableCard
            key={id}
            label={priceLabel ? `${name}, ${priceLabel}` : name}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
            hasMark
            style={[styles.growing, { width: cardWidth }]}
          >
            <View aria-hidden style={[styles.swatch, { backgroundColor: color }]}>
              {image !== undefined && <Image source={image} style={styles.swatch} />}
            </View>
            <Column isFlexible justify="space-between" style={styles.caption}>
              <Text variant="caption" weight="medium">
                {name}
              </Text>
              {priceLabel ? (
                <Text variant="caption" color="textSecondary" isTabular>
                  {priceLabel}
                </Text>
              ) : null}
            </Column>
          </SelectableCard>
        ))}
      </HorizontalScroll>
    </Column>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  swatch: { width: '100%', height: SWATCH_HEIGHT },
  caption: { padding: SPACING.small },
});
