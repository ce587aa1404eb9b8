import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { orderPreviewStyles } from '../../components/order/orderPreviewStyles';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { RADII, SPACING } from '../../constants/layout';

const ROW_COUNT = 3;

export function OrderListSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <ScrollBody>
      <SkeletonGroup label="Loading orders">
        {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
          <Row key={rowIndex} gap="medium">
            {Array.from({ length: columnCount }, (_column, columnIndex) => (
              <CardSkeleton key={columnIndex} isStacked={columnCount > 1} />
            ))}
          </Row>
        ))}
      </SkeletonGroup>
    </ScrollBody>
  );
}

function CardSkeleton({ isStacked }: { isStacked: boolean }) {
  const Stack = isStacked ? Column : Row;
  return (
    <Card style={styles.card}>
      <Stack gap="medium">
        <View style={[orderPreviewStyles.preview, !isStacked && orderPreviewStyles.smallPreview]}>
          <Skeleton height="100%" />
        </View>
        <Column gap="small" isFlexible={!isStacked}>
          <Skeleton width="70%" height={18} />
          <Skeleton width="50%" />
        </Column>
      </Stack>
      <Skeleton height={4} />
      <Skeleton width={104} height={24} radius={RADII.pill} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: SPACING.medium, padding: SPACING.medium } });
