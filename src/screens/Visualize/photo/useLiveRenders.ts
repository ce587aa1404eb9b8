import { isRenderPending, type Render } from '@patiowright/core';
import { RENDER_POLL_INTERVAL_MS } from '../../../constants/timeouts';
import { flattenPages } from '../../../store/api/pagination';
import type { PagedQueryState } from '../../../store/api/queryState';
import { useListRendersInfiniteQuery } from '../../../store/api/rendersApi';

/** Loads the renders of a design, and polls while one of them is unfinished. */
export function useLiveRenders(designId: string): { renders: Render[] | undefined; query: PagedQueryState } {
  const query = useListRendersInfiniteQuery(designId);
  const renders = flattenPages(query.currentData);
  useListRendersInfiniteQuery(designId, {
    skip: !renders?.some(isRenderPending),
    pollingInterval: RENDER_POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  return { renders, query };
}
