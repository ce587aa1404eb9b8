import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { PREVIEW_ASPECT_RATIO } from '../../components/design/DesignPreview';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { SCREEN_PADDING, SPACING } from '../../constants/layout';
import { useColumnCount } from '../../hooks/useColumnCount';

const ROW_COUNT = 3;

export function DesignGridSkeleton() {
  const columnCount = useColumnCount();
  return (
    <SkeletonGroup label="Loading designs" style={styles.grid}>
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <Row key={rowIndex} gap="medium">
          {Array.from({ length: columnCount }, (_card, columnIndex) => (
            <DesignCardSkeleton key={columnIndex} />
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

function DesignCardSkeleton() {
  return (
    <Card style={styles.card}>
      <View style={styles.preview}>
        <Skeleton height="100%" radius={0} />
      </View>
      <Column gap="small" style={styles.summary}>
        <Skeleton width="45%" />
        <Skeleton width="65%" />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden', paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.medium / 2 },
  card: { flex: 1 },
  preview: { aspectRatio: PREVIEW_ASPECT_RATIO },
  summary: { padding: SPACING.large },
});
