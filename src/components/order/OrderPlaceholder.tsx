import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { QueryState } from '../../store/api/queryState';
import { RequestErrorState } from '../RequestErrorState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollBody } from '../ScrollBody';

type OrderPlaceholderProps = { title: string; skeleton: ReactNode; query: QueryState };

/** The screen of an order that is loading or has failed to load. */
export function OrderPlaceholder({ title, skeleton, query }: OrderPlaceholderProps) {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      {query.error ? <RequestErrorState query={query} /> : <ScrollBody>{skeleton}</ScrollBody>}
    </Screen>
  );
}
