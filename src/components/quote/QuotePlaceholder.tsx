import type { ComponentProps } from 'react';
import { RADII } from '../../constants/layout';
import { RequestErrorState } from '../RequestErrorState';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { QuoteHeader } from './QuoteHeader';

const CARD_HEIGHTS = [108, 184, 156];

/** The screen of a quote that is loading or has failed to load. */
export function QuotePlaceholder({ query }: Pick<ComponentProps<typeof RequestErrorState>, 'query'>) {
  return (
    <Screen header={<QuoteHeader />}>
      {query.error ? (
        <RequestErrorState query={query} />
      ) : (
        <ScrollBody>
          <SkeletonGroup label="Loading the quote">
            {CARD_HEIGHTS.map(height => (
              <Skeleton key={height} height={height} radius={RADII.card} />
            ))}
          </SkeletonGroup>
        </ScrollBody>
      )}
    </Screen>
  );
}
