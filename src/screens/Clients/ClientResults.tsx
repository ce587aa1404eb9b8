import type { ClientList } from '../../components/client/useClientList';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { PagedList } from '../../components/PagedList';
import { RequestErrorState } from '../../components/RequestErrorState';
import { ScrollBody } from '../../components/ScrollBody';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getPaginationProps } from '../../store/api/pagination';
import { ClientCard } from './ClientCard';

type ClientResultsProps = { list: ClientList; onClearSearch: () => void };

export function ClientResults({ list: { clients, query }, onClearSearch }: ClientResultsProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  if (!clients && query.error) {
    return <RequestErrorState query={query} />;
  }
  if (!clients) {
    return (
      <ScrollBody>
        <ListSkeleton label="Loading clients" />
      </ScrollBody>
    );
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
            : 'While you’re offline, only clients on this phone are searched.'
        }
        secondaryAction={{ label: 'Show all clients', onPress: onClearSearch }}
      />
    );
  }
  return (
    <PagedList
      {...getPaginationProps(query)}
      items={clients}
      keyExtractor={client => client.id}
      renderItem={client => (
        <ClientCard client={client} onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })} />
      )}
      onRefresh={query.refetch}
    />
  );
}
