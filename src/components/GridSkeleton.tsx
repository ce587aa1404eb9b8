import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../constants/layout';
import { useWindowColumnCount } from '../hooks/useWindowColumnCount';
import { SkeletonGroup } from './Skeleton';
import { Column, Row } from './Stack';

type GridSkeletonProps = { label: string; rowCount: number; children: ReactNode };

/** Repeats `children`, the skeleton of one card, in the columns of a list that spans the window. */
export function GridSkeleton({ label, rowCount, children }: GridSkeletonProps) {
  const columnCount = useWindowColumnCount();
  return (
    <SkeletonGroup label={label} style={styles.grid}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <Row key={rowIndex} gap="medium">
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <Column key={columnIndex} isFlexible>
              {children}
            </Column>
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden', paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.medium / 2 },
});
