import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { QueryState } from '../../store/api/queryState';
import { RequestErrorState } from '../RequestErrorState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { OrderSkeleton } from './OrderSkeleton';

type OrderPlaceholderProps = { title: string; cardHeights: number[]; query: QueryState };

/** The screen of an order that is loading or has failed to load. */
export function OrderPlaceholder({ title, cardHeights, query }: OrderPlaceholderProps) {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      {query.error ? (
        <RequestErrorState query={query} />
      ) : (
        <OrderSkeleton label="Loading the order" cardHeights={cardHeights} />
      )}
    </Screen>
  );
}
