import { useState } from 'react';
import { clientsApi } from '../../store/api/clientsApi';
import { flattenPages } from '../../store/api/pagination';
import type { DesignClient } from '../../store/designs/designSnapshot';

type ClientFilterState = { client: DesignClient | null; setClient: (client: DesignClient | null) => void };

/** `client` follows the cached client list: it takes a new name, and becomes null once the client is deleted. */
export function useClientFilter(): ClientFilterState {
  const [selectedClient, setClient] = useState<DesignClient | null>(null);
  const { data, hasNextPage } = clientsApi.endpoints.listClients.useInfiniteQueryState({});
  const listedClient = flattenPages(data)?.find(client => client.id === selectedClient?.id);
  return { client: listedClient ?? (hasNextPage ? selectedClient : null), setClient };
}
