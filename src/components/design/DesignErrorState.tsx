import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { QueryState } from '../../store/api/queryState';
import { hasErrorCode } from '../../store/http/requestError';
import { EmptyState } from '../EmptyState';
import { RequestErrorState } from '../RequestErrorState';

/** Shows why `query` for a design, or for its versions, failed. A deleted design has nothing to retry. */
export function DesignErrorState({ query }: { query: QueryState }) {
  const navigation = useAppNavigation();
  if (!hasErrorCode(query.error, 'notFound')) {
    return <RequestErrorState query={query} />;
  }
  return (
    <EmptyState
      icon="trash-can-outline"
      tone="neutral"
      title="This design was deleted"
      message="It was removed on another device, or by someone on your team."
      action={{ label: 'Back to designs', onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
    />
  );
}
