import type { ReactNode } from 'react';
import type { QueryState } from '../store/api/queryState';
import { RequestErrorState } from './RequestErrorState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

type QueryPlaceholderProps = { header: ReactNode; skeleton: ReactNode; query: QueryState; errorState?: ReactNode };

/** Stands in for a TwoColumnScreen whose data is loading or has failed to load. */
export function QueryPlaceholder({
  header,
  skeleton,
  query,
  errorState = <RequestErrorState query={query} />,
}: QueryPlaceholderProps) {
  return (
    <Screen header={header} hasColumns>
      {query.error ? errorState : <ScrollBody>{skeleton}</ScrollBody>}
    </Screen>
  );
}
