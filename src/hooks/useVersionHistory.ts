import { useMemo } from 'react';
import { flattenPages } from '../store/api/pagination';
import type { PagedQueryState } from '../store/api/queryState';
import { useListVersionsInfiniteQuery } from '../store/api/versionsApi';
import { areProductsKnown } from '../store/designs/areProductsKnown';
import { selectCachedDesign } from '../store/designs/designCacheSlice';
import { selectIsLocalOnly } from '../store/designs/designSelectors';
import { UNCREATED_VERSION } from '../store/designs/designSnapshot';
import { listStoredVersions, listWaitingVersions, type VersionHistoryItem } from '../store/designs/versionHistory';
import { useAppSelector } from '../store/hooks';
import { selectDesignEntries } from '../store/saveQueue/saveQueueSlice';
import { useCatalog } from './useCatalog';

type VersionHistory = {
  /** The saves that wait on this phone, then the loaded versions of the server, newest first. */
  versions: VersionHistoryItem[];
  /** The server has versions, and none of them is loaded. */
  isIncomplete: boolean;
  query: PagedQueryState;
};

export function useVersionHistory(designId: string): VersionHistory {
  const catalog = useCatalog();
  const isLocalOnly = useAppSelector(state => selectIsLocalOnly(state, designId));
  const entries = useAppSelector(state => selectDesignEntries(state, designId));
  const cachedDesign = useAppSelector(state => selectCachedDesign(state, designId));
  const query = useListVersionsInfiniteQuery(designId, { skip: isLocalOnly });
  const { currentData, hasNextPage } = query;

  const storedVersions = useMemo(() => {
    const loadedVersions = flattenPages(currentData) ?? [];
    const canBePriced = loadedVersions.every(version => areProductsKnown(version, catalog));
    return canBePriced ? listStoredVersions(loadedVersions, hasNextPage) : [];
  }, [currentData, hasNextPage, catalog]);

  const waitingVersions = listWaitingVersions(entries, {
    version: Math.max(cachedDesign?.currentVersion ?? UNCREATED_VERSION, ...storedVersions.map(item => item.version)),
    spec: cachedDesign?.spec,
  });
  return {
    versions: [...waitingVersions, ...storedVersions],
    isIncomplete: !isLocalOnly && storedVersions.length === 0,
    query,
  };
}
