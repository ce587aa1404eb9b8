import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import { ListGroup } from './ListGroup';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { Column, Row } from './Stack';

const LEADING_SIZE = 40;

type ListSkeletonProps = { label?: string; rowCount?: number };

export function ListSkeleton({ label, rowCount = 5 }: ListSkeletonProps) {
  return (
    <SkeletonGroup label={label}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="medium" style={styles.row}>
            <Skeleton width={LEADING_SIZE} height={LEADING_SIZE} />
            <Column gap="small" isFlexible>
              <Skeleton width="65%" />
              <Skeleton width="40%" />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium } });
