import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COLUMN_GAP } from '../constants/layout';
import { useIsLandscapeWindow } from '../hooks/useIsLandscapeWindow';
import { Column } from './Stack';

type ColumnPairProps = { first: ReactNode; second: ReactNode };

/** Two groups of cards: side by side on a tablet in landscape, and otherwise one above the other. */
export function ColumnPair({ first, second }: ColumnPairProps) {
  const isLandscape = useIsLandscapeWindow();
  return (
    <Column gap="medium" style={isLandscape && styles.row}>
      <Column gap="medium" isFlexible={isLandscape}>
        {first}
      </Column>
      <Column gap="medium" isFlexible={isLandscape}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: COLUMN_GAP } });
