import type { ClientList } from '../../components/client/useClientList';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { RequestErrorState } from '../../components/RequestErrorState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWindowColumnCount } from '../../hooks/useWindowColumnCount';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getPaginationProps } from '../../store/api/pagination';
import { ClientCard } from './ClientCard';
import { ClientListSkeleton } from './ClientListSkeleton';

type ClientResultsProps = { list: ClientList; onClearSearch: () => void };

export function ClientResults({ list: { clients, query }, onClearSearch }: ClientResultsProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const columnCount = useWindowColumnCount();

  if (!clients && query.error) {
    return <RequestErrorState query={query} />;
  }
  if (!clients) {
    return <ClientListSkeleton />;
  }
  if (clients.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title="No matching clients"
        message={
          isOnline
            ? 'Try another name, address, phone or email.'
            : 'While you’re offline, only clients on this device are searched.'
        }
        secondaryAction={{ label: 'Show all clients', onPress: onClearSearch }}
      />
    );
  }
  return (
    <PagedList
      {...getPaginationProps(query)}
      items={clients}
      numColumns={columnCount}
      keyExtractor={client => client.id}
      renderItem={client => (
        <ClientCard client={client} onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })} />
      )}
      onRefresh={query.refetch}
    />
  );
}
