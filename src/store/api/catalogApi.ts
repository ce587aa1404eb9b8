import type { Catalog } from '@patiowright/core';
import type { RootState } from '../rootReducer';
import { api } from './api';

export const catalogApi = api.injectEndpoints({
  endpoints: build => ({
    getCatalog: build.query<Catalog, void>({
      query: () => ({ path: '/v1/catalog' }),
      providesTags: ['Catalog'],
    }),
  }),
});

export const { useGetCatalogQuery } = catalogApi;

const selectCatalogQuery = catalogApi.endpoints.getCatalog.select();

/** Returns the catalog, which is loaded before any signed-in screen mounts. */
export function selectCatalog(state: RootState): Catalog {
  const catalog = selectCatalogQuery(state).data;
  if (!catalog) {
    throw new Error('selectCatalog must be called below SignedInGate');
  }
  return catalog;
}
