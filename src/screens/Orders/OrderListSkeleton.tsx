import { Card } from '../../components/Card';
import { CardGrid } from '../../components/CardGrid';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { RADII } from '../../constants/layout';

export function OrderListSkeleton() {
  return (
    <ScrollBody>
      <SkeletonGroup label="Loading orders">
        <CardGrid>
          <CardSkeleton />
          <CardSkeleton />
          <CardSkeleton />
        </CardGrid>
      </SkeletonGroup>
    </ScrollBody>
  );
}

function CardSkeleton() {
  return (
    <Card isPadded>
      <Row gap="medium">
        <Skeleton width={112} height={76} />
        <Column gap="small" isFlexible>
          <Skeleton width="70%" height={18} />
          <Skeleton width="50%" />
        </Column>
      </Row>
      <Skeleton height={4} />
      <Skeleton width={104} height={24} radius={RADII.pill} />
    </Card>
  );
}
