import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { useColumnCount } from '../hooks/useColumnCount';

/** Half of the gap between two cards. */
const CELL_PADDING = SPACING.medium / 2;

/** Arranges cards in as many columns as the window fits, inside content that already scrolls. */
export function CardGrid({ children }: PropsWithChildren) {
  const columnCount = Math.min(useColumnCount(), Children.count(children));
  return (
    <View style={styles.grid}>
      {Children.map(children, card => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
