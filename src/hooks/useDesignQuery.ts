import { useGetDesignQuery } from '../store/api/designsApi';
import { selectIsLocalOnly } from '../store/designs/designSelectors';
import { useAppSelector } from '../store/hooks';

export type DesignQuery = { error?: unknown; isFetching: boolean; refetch: () => unknown };

// The `refetch` of a skipped query throws.
const IDLE_QUERY: DesignQuery = { isFetching: false, refetch: () => undefined };

/** Keeps the cached copy of a design fresh, once the server has the design. */
export function useDesignQuery(designId: string): DesignQuery {
  const isLocalOnly = useAppSelector(state => selectIsLocalOnly(state, designId));
  const query = useGetDesignQuery(designId, { skip: isLocalOnly });
  return isLocalOnly ? IDLE_QUERY : query;
}
