/** The part of a query hook's result with which a screen shows a failure and retries. */
export type QueryState = { error?: unknown; isFetching: boolean; refetch: () => unknown };

export type PagedQueryState = QueryState & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
};
