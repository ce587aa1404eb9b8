import type { DesignSpec, DesignVersion } from '@patiowright/core';
import { useMemo } from 'react';
import { flattenPages } from '../store/api/pagination';
import type { PagedQueryState } from '../store/api/queryState';
import { useListVersionsInfiniteQuery } from '../store/api/versionsApi';
import { areProductsKnown } from '../store/designs/areProductsKnown';
import { selectIsLocalOnly } from '../store/designs/designSelectors';
import { useAppSelector } from '../store/hooks';
import { useCatalog } from './useCatalog';

/** `previousSpec` is undefined for the first version. */
export type VersionHistoryItem = DesignVersion & { previousSpec: DesignSpec | undefined };

type VersionHistory = {
  /** Newest first. Empty for a design that has not reached the server. */
  versions: VersionHistoryItem[] | undefined;
  query: PagedQueryState;
};

export function useVersionHistory(designId: string): VersionHistory {
  const catalog = useCatalog();
  const isLocalOnly = useAppSelector(state => selectIsLocalOnly(state, designId));
  const query = useListVersionsInfiniteQuery(designId, { skip: isLocalOnly });
  const { currentData, hasNextPage } = query;

  const versions = useMemo(() => {
    const loadedVersions = flattenPages(currentData);
    if (!loadedVersions?.every(version => areProductsKnown(version, catalog))) {
      return undefined;
    }
    const items = loadedVersions.map((version, index) => ({
      ...version,
      previousSpec: loadedVersions.at(index + 1)?.spec,
    }));
    // The last version of a page is listed once the next page has delivered the spec to compare it with.
    return hasNextPage ? items.slice(0, -1) : items;
  }, [currentData, hasNextPage, catalog]);
  return { versions: isLocalOnly ? [] : versions, query };
}
