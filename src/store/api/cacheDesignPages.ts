import type { Design, Page } from '@patiowright/core';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { designsEvicted, designsReceived, selectDesignCache, type DesignCacheState } from '../designs/designCacheSlice';
import { api } from './api';

type ListRequest = {
  isFiltered: boolean;
  /** The pages that were loaded when the request began. A request for the next page returns them unchanged. */
  previousPages: Page<Design>[];
  queryFulfilled: Promise<{ data: { pages: Page<Design>[] } }>;
};

type CacheThunk = ThunkAction<Promise<void>, { designCache: DesignCacheState }, unknown, UnknownAction>;

/** Adds the designs of a list request to the design cache, and evicts those that the list shows to be deleted. */
export function cacheDesignPages({ isFiltered, previousPages, queryFulfilled }: ListRequest): CacheThunk {
  return async (dispatch, getState) => {
    const knownDesigns = Object.values(selectDesignCache(getState()));
    const result = await queryFulfilled.catch(() => null);
    if (!result) {
      return;
    }
    const fetchedPages = result.data.pages.filter(page => !previousPages.includes(page));
    dispatch(designsReceived(fetchedPages.flatMap(page => page.items)));

    if (!isFiltered && fetchedPages.length === result.data.pages.length) {
      const missingIds = findMissingDesignIds(knownDesigns, fetchedPages);
      dispatch(designsEvicted(missingIds));
      dispatch(api.util.invalidateTags(missingIds.map(id => ({ type: 'Design', id }))));
    }
  };
}

/** Returns the known designs that are recent enough to be on `pages`, and are not. */
function findMissingDesignIds(knownDesigns: Design[], pages: Page<Design>[]): string[] {
  const listedDesigns = pages.flatMap(page => page.items);
  const listedIds = new Set(listedDesigns.map(design => design.id));
  const oldestListedDesign = pages.at(-1)?.nextCursor ? listedDesigns.at(-1) : undefined;
  return knownDesigns
    .filter(design => !oldestListedDesign || design.updatedAt > oldestListedDesign.updatedAt)
    .map(design => design.id)
    .filter(designId => !listedIds.has(designId));
}
