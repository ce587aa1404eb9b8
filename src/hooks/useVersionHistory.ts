import type { DesignSpec, DesignVersion } from '@patiowright/core';
import { useMemo } from 'react';
import { flattenPages } from '../store/api/pagination';
import type { PagedQueryState } from '../store/api/queryState';
import { useListVersionsInfiniteQuery } from '../store/api/versionsApi';
import { selectIsLocalOnly } from '../store/designs/designSelectors';
import { useAppSelector } from '../store/hooks';

/** `previousSpec` is undefined for the first version. */
export type VersionHistoryItem = DesignVersion & { previousSpec: DesignSpec | undefined };

type VersionHistory = {
  /** Newest first. Empty for a design that has not reached the server. */
  versions: VersionHistoryItem[] | undefined;
  query: PagedQueryState;
};

export function useVersionHistory(designId: string): VersionHistory {
  const isLocalOnly = useAppSelector(state => selectIsLocalOnly(state, designId));
  const query = useListVersionsInfiniteQuery(designId, { skip: isLocalOnly });
  const { currentData, hasNextPage } = query;

  const versions = useMemo(
    () =>
      flattenPages(currentData)
        ?.map((version, index, loadedVersions) => ({ ...version, previousSpec: loadedVersions.at(index + 1)?.spec }))
        // The last version of a page is listed once the next page has delivered the spec to compare it with.
        .filter(version => version.previousSpec || !hasNextPage),
    [currentData, hasNextPage],
  );
  return { versions: isLocalOnly ? [] : versions, query };
}
