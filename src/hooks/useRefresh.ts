import { api } from '../store/api/api';
import { useAppDispatch } from '../store/hooks';

type Tags = Parameters<typeof api.util.invalidateTags>[0];

/** Returns the pull-to-refresh handler of a screen whose parts have their own queries. */
export function useRefresh(tags: Tags): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(api.util.invalidateTags(tags));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
