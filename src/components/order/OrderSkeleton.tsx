import { RADII } from '../../constants/layout';
import { ScrollBody } from '../ScrollBody';
import { Skeleton, SkeletonGroup } from '../Skeleton';

type OrderSkeletonProps = { label: string; cardHeights: number[] };

export function OrderSkeleton({ label, cardHeights }: OrderSkeletonProps) {
  return (
    <ScrollBody>
      <SkeletonGroup label={label}>
        {cardHeights.map((height, index) => (
          <Skeleton key={index} height={height} radius={RADII.card} />
        ))}
      </SkeletonGroup>
    </ScrollBody>
  );
}
