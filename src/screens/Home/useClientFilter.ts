import { useState } from 'react';
import { useIsContractor } from '../../hooks/useIsContractor';
import { clientsApi } from '../../store/api/clientsApi';
import { flattenPages } from '../../store/api/pagination';
import { selectUnsyncedClient } from '../../store/clients/localClient';
import type { DesignClient } from '../../store/designs/designSnapshot';
import { useAppSelector } from '../../store/hooks';

type ClientFilterState = { client: DesignClient | null; setClient: (client: DesignClient | null) => void };

/** `client` follows the client list: it takes a new name, and becomes null once the client is deleted. */
export function useClientFilter(): ClientFilterState {
  const [lastClient, setClient] = useState<DesignClient | null>(null);
  const selectedClient = useIsContractor() ? lastClient : null;
  const { data, hasNextPage } = clientsApi.endpoints.listClients.useInfiniteQueryState({});
  const listedClient = flattenPages(data)?.find(client => client.id === selectedClient?.id);
  const unsyncedClient = useAppSelector(state => selectUnsyncedClient(state, selectedClient?.id));
  return { client: unsyncedClient ?? listedClient ?? (hasNextPage ? selectedClient : null), setClient };
}
