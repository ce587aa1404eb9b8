import { useGetDesignQuery } from '../store/api/designsApi';
import type { QueryState } from '../store/api/queryState';
import { selectIsLocalOnly } from '../store/designs/designSelectors';
import { useAppSelector } from '../store/hooks';

// The `refetch` of a skipped query throws.
const IDLE_QUERY: QueryState = { isFetching: false, refetch: () => undefined };

/** Keeps the cached copy of a design fresh, once the server has the design. */
export function useDesignQuery(designId: string): QueryState {
  const isLocalOnly = useAppSelector(state => selectIsLocalOnly(state, designId));
  const query = useGetDesignQuery(designId, { skip: isLocalOnly });
  return isLocalOnly ? IDLE_QUERY : query;
}
