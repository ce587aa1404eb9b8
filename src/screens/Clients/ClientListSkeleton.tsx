import { Card } from '../../components/Card';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { RADII } from '../../constants/layout';

const CARD_COUNT = 6;
const AVATAR_SIZE = 40;

export function ClientListSkeleton() {
  return (
    <ScrollBody>
      <SkeletonGroup label="Loading clients">
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Card key={index} isPadded>
            <Row gap="medium">
              <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.pill} />
              <Column gap="small" isFlexible>
                <Skeleton width="55%" />
                <Skeleton width="80%" />
              </Column>
            </Row>
          </Card>
        ))}
      </SkeletonGroup>
    </ScrollBody>
  );
}
