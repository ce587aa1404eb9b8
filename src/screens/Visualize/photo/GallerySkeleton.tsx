import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { RADII } from '../../../constants/layout';

const CARD_HEIGHT = 300;

export function GallerySkeleton() {
  return (
    <ScrollBody>
      <SkeletonGroup label="Loading renders">
        <Skeleton height={CARD_HEIGHT} radius={RADII.card} />
        <Skeleton height={CARD_HEIGHT} radius={RADII.card} />
      </SkeletonGroup>
    </ScrollBody>
  );
}
