import { Card } from '../../components/Card';
import { ColumnPair } from '../../components/ColumnPair';
import { ListSkeleton } from '../../components/ListSkeleton';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';

const DRAWING_HEIGHT = 280;

export function DrawingsSkeleton() {
  const drawing = (
    <Card isPadded>
      <SkeletonGroup label="Loading plans">
        <Skeleton width="30%" />
        <Skeleton height={DRAWING_HEIGHT} />
      </SkeletonGroup>
    </Card>
  );
  return (
    <ScrollBody>
      <Skeleton height={MIN_TOUCH_SIZE} radius={RADII.control} />
      <ColumnPair first={drawing} second={<ListSkeleton rowCount={4} />} />
    </ScrollBody>
  );
}
