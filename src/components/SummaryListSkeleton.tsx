import { RADII } from '../constants/layout';
import { ColumnPair } from './ColumnPair';
import { ListSkeleton } from './ListSkeleton';
import { Skeleton, SkeletonGroup } from './Skeleton';

type SummaryListSkeletonProps = { label: string; summaryHeight: number };

/** The loading state of a screen that has a summary card and a list. */
export function SummaryListSkeleton({ label, summaryHeight }: SummaryListSkeletonProps) {
  const summary = (
    <SkeletonGroup label={label}>
      <Skeleton height={summaryHeight} radius={RADII.card} />
    </SkeletonGroup>
  );
  return <ColumnPair first={summary} second={<ListSkeleton rowCount={4} />} />;
}
