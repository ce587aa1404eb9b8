import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';

/** Half of the gap between two cards. */
const CELL_PADDING = SPACING.medium / 2;

/** Arranges cards in columns, inside content that already scrolls. */
export function CardGrid({ maxColumnCount, children }: PropsWithChildren<{ maxColumnCount: number }>) {
  const columnCount = Math.min(maxColumnCount, Children.count(children));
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
