import type { Client } from '@patiowright/core';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSearchText } from '../../hooks/useSearchText';
import { useListClientsInfiniteQuery } from '../../store/api/clientsApi';
import { flattenPages } from '../../store/api/pagination';
import type { PagedQueryState } from '../../store/api/queryState';
import { selectUnsyncedClients, type LocalClient } from '../../store/clients/localClient';
import { useAppSelector } from '../../store/hooks';
import { mergeClients } from './mergeClients';

export type ClientList = {
  /** Undefined while neither the phone nor the server has a result. */
  clients: LocalClient[] | undefined;
  query: PagedQueryState;
};

function matchesSearch({ name, phone, email, siteAddress }: Client, searchText: string): boolean {
  return [name, phone, email, siteAddress].some(text => text?.toLowerCase().includes(searchText));
}

/** Searches the phone's clients, at once and also offline. The server searches too when it has more than those. */
export function useClientList(search: string): ClientList {
  const isOnline = useIsOnline();
  const { searchText, debouncedSearchText } = useSearchText(search);

  const listQuery = useListClientsInfiniteQuery({});
  const isServerSearch = searchText !== '' && listQuery.hasNextPage && isOnline;
  const searchQuery = useListClientsInfiniteQuery(
    { search: debouncedSearchText },
    { skip: !isServerSearch || searchText !== debouncedSearchText },
  );

  const loadedMatches = flattenPages(listQuery.data)?.filter(client => matchesSearch(client, searchText));
  const isAwaitingServer = isServerSearch && loadedMatches?.length === 0;
  const listedMatches = flattenPages(searchQuery.currentData) ?? (isAwaitingServer ? undefined : loadedMatches);
  const unsyncedMatches = useAppSelector(selectUnsyncedClients).filter(client => matchesSearch(client, searchText));
  const query = searchQuery.isUninitialized ? listQuery : searchQuery;
  return {
    clients: unsyncedMatches.length > 0 ? mergeClients(listedMatches ?? [], unsyncedMatches) : listedMatches,
    query: { ...query, hasNextPage: query.hasNextPage && isOnline },
  };
}
