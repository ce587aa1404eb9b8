import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useListDesignsInfiniteQuery, type DesignFilter } from '../store/api/designsApi';
import { flattenPages } from '../store/api/pagination';
import type { PagedQueryState } from '../store/api/queryState';
import { selectCachedDesign } from '../store/designs/designCacheSlice';
import { selectLocalDesigns } from '../store/designs/designSelectors';
import type { LocalDesign } from '../store/designs/localDesign';
import { useAppSelector } from '../store/hooks';
import { useIsOnline } from './useIsOnline';
import { useMe } from './useMe';
import { useSearchText } from './useSearchText';

export type DesignList = {
  /** Undefined while neither the phone nor the server has a result. */
  designs: LocalDesign[] | undefined;
  query: PagedQueryState;
};

/** Lists the matching designs that the phone knows, at once and also offline, while the server's pages add the rest. */
export function useDesignList({ search = '', clientId }: DesignFilter): DesignList {
  const isOnline = useIsOnline();
  const { team } = useMe();
  const { searchText, debouncedSearchText } = useSearchText(search);
  const query = useListDesignsInfiniteQuery({ search: debouncedSearchText || undefined, clientId });
  const listedDesigns = flattenPages(query.currentData);
  const localDesigns = useLocalDesignsWhileFocused();

  // The server can have designs between those that are older than the last page, so they wait for their own page.
  const hasNextPage = query.hasNextPage && isOnline;
  const oldestListedAt = (hasNextPage && listedDesigns?.at(-1)?.updatedAt) || '';
  const designs = useMemo(
    () =>
      localDesigns
        .filter(design => design.saveStatus !== 'saved' || design.updatedAt >= oldestListedAt)
        .filter(design => !clientId || design.client?.id === clientId)
        .filter(({ name, client }) => [name, client?.name].some(text => text?.toLowerCase().includes(searchText))),
    [localDesigns, oldestListedAt, clientId, searchText],
  );

  // The listed designs reach the design cache after the query has settled, and can stop matching once renamed.
  const hasServerResult = useAppSelector(
    state =>
      designs.length === 0 &&
      searchText === debouncedSearchText &&
      listedDesigns?.every(({ id }) => selectCachedDesign(state, id)),
  );
  // Until then the list is still at its end, and would request a second page at once.
  const isLastPageCached = useAppSelector(state =>
    Boolean(query.currentData?.pages.at(-1)?.items.some(({ id }) => selectCachedDesign(state, id))),
  );
  const hasOfflineResult = !isOnline && (localDesigns.length > 0 || team.designCount === 0);
  const hasResult = designs.length > 0 || hasServerResult || hasOfflineResult;
  return {
    designs: hasResult ? designs : undefined,
    query: { ...query, hasNextPage: hasNextPage && isLastPageCached },
  };
}

/** A list stays mounted under the Designer, where it would otherwise be sorted and redrawn for every edit. */
function useLocalDesignsWhileFocused(): LocalDesign[] {
  const isFocused = useIsFocused();
  const currentDesigns = useAppSelector(state => (isFocused ? selectLocalDesigns(state) : null));
  const [lastDesigns, setLastDesigns] = useState(currentDesigns ?? []);
  if (currentDesigns && currentDesigns !== lastDesigns) {
    setLastDesigns(currentDesigns);
  }
  return currentDesigns ?? lastDesigns;
}
