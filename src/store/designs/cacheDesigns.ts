import type { Design, Page } from '@patiowright/core';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { catalogApi } from '../api/catalogApi';
import { areProductsKnown, type ProductSource } from './areProductsKnown';
import { designsEvicted, designsReceived, selectDesignCache, type DesignCacheState } from './designCacheSlice';

/** An endpoint dispatches these thunks, and RTK Query types its `extra` argument as unknown. */
type CacheThunk = ThunkAction<
  Promise<void>,
  { api: ReturnType<typeof api.reducer>; designCache: DesignCacheState },
  unknown,
  UnknownAction
>;

type ListRequest = {
  isFiltered: boolean;
  /** The pages that were loaded when the request began. A request for the next page returns them unchanged. */
  previousPages: Page<Design>[];
  queryFulfilled: Promise<{ data: { pages: Page<Design>[] } }>;
};

const { getCatalog } = catalogApi.endpoints;
const selectCatalogQuery = getCatalog.select();

/** A spec cannot be drawn or priced without its products. Rejects when the catalog request fails. */
export function loadMissingProducts(sources: ProductSource[]): CacheThunk {
  return async (dispatch, getState) => {
    const catalog = selectCatalogQuery(getState()).data;
    if (!sources.every(source => areProductsKnown(source, catalog))) {
      await dispatch(getCatalog.initiate(undefined, { subscribe: false, forceRefetch: true })).unwrap();
    }
  };
}

/** Leaves out a design whose products could not be loaded. */
export function cacheDesigns(designs: Design[]): CacheThunk {
  return async (dispatch, getState) => {
    await dispatch(loadMissingProducts(designs)).catch(() => undefined);
    const catalog = selectCatalogQuery(getState()).data;
    dispatch(designsReceived(designs.filter(design => areProductsKnown(design, catalog))));
  };
}

/** Caches the designs of a list request, and evicts those that the list shows to be deleted. */
export function cacheDesignPages({ isFiltered, previousPages, queryFulfilled }: ListRequest): CacheThunk {
  return async (dispatch, getState) => {
    const knownDesigns = Object.values(selectDesignCache(getState()));
    const result = await queryFulfilled.catch(() => null);
    if (!result) {
      return;
    }
    const fetchedPages = result.data.pages.filter(page => !previousPages.includes(page));
    await dispatch(cacheDesigns(fetchedPages.flatMap(page => page.items)));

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
