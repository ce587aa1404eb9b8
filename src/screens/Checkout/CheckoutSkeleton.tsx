import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { CONTROL_HEIGHT, RADII } from '../../constants/layout';
import { TYPOGRAPHY } from '../../constants/typography';

const FIELD_COUNT = 3;

export function CheckoutSkeleton() {
  return (
    <ScrollBody>
      <SkeletonGroup label="Opening checkout">
        <Column gap="xlarge">
          <Column gap="small">
            <Skeleton width="40%" />
            <Skeleton width="55%" height={TYPOGRAPHY.display.lineHeight} />
          </Column>
          {Array.from({ length: FIELD_COUNT }, (_, index) => (
            <Column key={index} gap="small">
              <Skeleton width="25%" />
              <Skeleton height={CONTROL_HEIGHT} radius={RADII.control} />
            </Column>
          ))}
        </Column>
      </SkeletonGroup>
    </ScrollBody>
  );
}
