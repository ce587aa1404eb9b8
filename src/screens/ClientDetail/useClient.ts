import type { Client } from '@patiowright/core';
import { clientsApi, useGetClientQuery } from '../../store/api/clientsApi';
import { flattenPages } from '../../store/api/pagination';
import type { QueryState } from '../../store/api/queryState';
import { hasErrorCode } from '../../store/http/requestError';

/** Returns the client at once from the cached list, until its own request answers. Undefined once it is deleted. */
export function useClient(clientId: string): { client: Client | undefined; query: QueryState } {
  const query = useGetClientQuery(clientId);
  const { data: list } = clientsApi.endpoints.listClients.useInfiniteQueryState({});
  const listedClient = flattenPages(list)?.find(client => client.id === clientId);
  const isDeleted = hasErrorCode(query.error, 'notFound');
  return { client: isDeleted ? undefined : (query.currentData ?? listedClient), query };
}
