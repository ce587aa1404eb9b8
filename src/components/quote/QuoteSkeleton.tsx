import { TYPOGRAPHY } from '../../constants/typography';
import { Card } from '../Card';
import { ColumnPair } from '../ColumnPair';
import { ListSkeleton } from '../ListSkeleton';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { Column, Row } from '../Stack';

const PREVIEW_HEIGHT = 76;

/** The shape of a kitchen's card above a list, as on a quote and on its order review. */
export function QuoteSkeleton({ label }: { label: string }) {
  const summary = (
    <SkeletonGroup label={label}>
      <Card isPadded>
        <Row gap="large">
          <Skeleton width="38%" height={PREVIEW_HEIGHT} />
          <Column gap="small" isFlexible>
            <Skeleton width="80%" height={TYPOGRAPHY.title.lineHeight} />
            <Skeleton width="55%" />
          </Column>
        </Row>
      </Card>
    </SkeletonGroup>
  );
  const lists = (
    <Column aria-hidden gap="medium">
      <ListSkeleton rowCount={3} />
      <ListSkeleton rowCount={4} />
    </Column>
  );
  return <ColumnPair first={summary} second={lists} />;
}
