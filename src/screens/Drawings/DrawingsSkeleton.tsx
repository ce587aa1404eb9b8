import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';

export function DrawingsSkeleton() {
  return (
    <ScrollBody>
      <SkeletonGroup label="Loading plans">
        <Skeleton height={MIN_TOUCH_SIZE} radius={RADII.control} />
        <Skeleton height={360} radius={RADII.card} />
        <Skeleton height={180} radius={RADII.card} />
      </SkeletonGroup>
    </ScrollBody>
  );
}
