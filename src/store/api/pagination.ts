import type { Page } from '@patiowright/core';
import type { PagedQueryState } from './queryState';

export type Cursor = string | null;

type PaginationProps = { hasNextPage: boolean; isLoadingNextPage: boolean; onLoadNextPage: () => void };

/** The `infiniteQueryOptions` of every list endpoint. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] | undefined {
  return data?.pages.flatMap(page => page.items);
}

/** Returns the props with which a `PagedList` loads the pages of `query`. */
export function getPaginationProps(query: PagedQueryState): PaginationProps {
  return {
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    onLoadNextPage: query.fetchNextPage,
  };
}
