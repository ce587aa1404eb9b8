import type { QueryState } from '../store/api/queryState';
import { getErrorMessage } from '../store/http/getErrorMessage';
import { hasErrorCode } from '../store/http/requestError';
import { ErrorState } from './ErrorState';

type RequestErrorStateProps = { query: QueryState; isInline?: boolean };

export function RequestErrorState({ query, isInline }: RequestErrorStateProps) {
  return (
    <ErrorState
      message={getErrorMessage(query.error)}
      isOffline={hasErrorCode(query.error, 'unreachable')}
      isRetrying={query.isFetching}
      isInline={isInline}
      onRetry={() => query.refetch()}
    />
  );
}
