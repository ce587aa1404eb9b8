import { MAX_NAME_LENGTH, type Client } from '@patiowright/core';
import { useDebounce } from 'use-debounce';
import { SEARCH_DEBOUNCE_MS } from '../../constants/timeouts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useListClientsInfiniteQuery } from '../../store/api/clientsApi';
import { flattenPages } from '../../store/api/pagination';
import type { PagedQueryState } from '../../store/api/queryState';

export type ClientList = {
  /** Undefined while neither the phone nor the server has a result. */
  clients: Client[] | undefined;
  query: PagedQueryState;
};

function matchesSearch({ name, phone, email, siteAddress }: Client, searchText: string): boolean {
  return [name, phone, email, siteAddress].some(text => text?.toLowerCase().includes(searchText));
}

/** Searches the loaded clients, at once and also offline. The server searches too when it has more than those. */
export function useClientList(search: string): ClientList {
  const isOnline = useIsOnline();
  const searchText = search.trim().toLowerCase().slice(0, MAX_NAME_LENGTH);
  const [debouncedSearchText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);

  const listQuery = useListClientsInfiniteQuery({});
  const isServerSearch = searchText !== '' && listQuery.hasNextPage && isOnline;
  const searchQuery = useListClientsInfiniteQuery(
    { search: debouncedSearchText },
    { skip: !isServerSearch || searchText !== debouncedSearchText },
  );

  const loadedMatches = flattenPages(listQuery.data)?.filter(client => matchesSearch(client, searchText));
  const isAwaitingServer = isServerSearch && loadedMatches?.length === 0;
  const query = searchQuery.isUninitialized ? listQuery : searchQuery;
  return {
    clients: flattenPages(searchQuery.currentData) ?? (isAwaitingServer ? undefined : loadedMatches),
    query: { ...query, hasNextPage: query.hasNextPage && isOnline },
  };
}
