import type { PlaceableCategory } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { HorizontalScroll } from '../../../components/HorizontalScroll';
import { SCREEN_PADDING, SPACING } from '../../../constants/layout';
import { CATEGORY_LABELS } from './productFilter';

type CategoryChipsProps = {
  categories: PlaceableCategory[];
  /** Null stands for all of `categories`. */
  value: PlaceableCategory | null;
  onChange: (category: PlaceableCategory | null) => void;
};

export function CategoryChips({ categories, value, onChange }: CategoryChipsProps) {
  return (
    <HorizontalScroll role="radiogroup" aria-label="Kind of product" style={styles.chips}>
      {[null, ...categories].map(category => (
        <Chip
          key={category}
          role="radio"
          label={category ? CATEGORY_LABELS[category] : 'All'}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </HorizontalScroll>
  );
}

// The list's padding is the screen's, less half of the gap between two cards.
const styles = StyleSheet.create({ chips: { marginHorizontal: SPACING.medium / 2 - SCREEN_PADDING } });
