import type { QueryState } from '../../store/api/queryState';
import { Card } from '../Card';
import { ListSkeleton } from '../ListSkeleton';
import { RequestErrorState } from '../RequestErrorState';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { Column, Row } from '../Stack';
import { QuoteHeader } from './QuoteHeader';

const PREVIEW_HEIGHT = 76;
const TOTAL_HEIGHT = 28;

/** The screen of a quote that is loading or has failed to load. */
export function QuotePlaceholder({ query }: { query: QueryState }) {
  return (
    <Screen header={<QuoteHeader />}>{query.error ? <RequestErrorState query={query} /> : <QuoteSkeleton />}</Screen>
  );
}

function QuoteSkeleton() {
  return (
    <ScrollBody>
      <SkeletonGroup label="Loading the total">
        <Card isPadded>
          <Row gap="large">
            <Skeleton width="38%" height={PREVIEW_HEIGHT} />
            <Column gap="small" isFlexible>
              <Skeleton width="80%" height={TOTAL_HEIGHT} />
              <Skeleton width="55%" />
            </Column>
          </Row>
        </Card>
      </SkeletonGroup>
      <ListSkeleton label="Loading the lines" rowCount={3} />
    </ScrollBody>
  );
}
