import { clientsApi, useGetClientQuery } from '../../store/api/clientsApi';
import { flattenPages } from '../../store/api/pagination';
import type { QueryState } from '../../store/api/queryState';
import { selectUnsyncedClient, type LocalClient } from '../../store/clients/localClient';
import { useAppSelector } from '../../store/hooks';
import { hasErrorCode } from '../../store/http/requestError';

type ClientResult = { client: LocalClient | undefined; isDeleted: boolean; query: QueryState };

/** Returns the client at once from the phone, until its own request answers. */
export function useClient(clientId: string): ClientResult {
  const unsyncedClient = useAppSelector(state => selectUnsyncedClient(state, clientId));
  const query = useGetClientQuery(clientId, { skip: unsyncedClient !== undefined });
  const { data: list } = clientsApi.endpoints.listClients.useInfiniteQueryState({});
  const listedClient = flattenPages(list)?.find(client => client.id === clientId);
  return {
    client: unsyncedClient ?? query.currentData ?? listedClient,
    isDeleted: hasErrorCode(query.error, 'notFound'),
    query,
  };
}
