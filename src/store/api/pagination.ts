import type { Page } from '@patiowright/core';

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list endpoint. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] | undefined {
  return data?.pages.flatMap(page => page.items);
}
