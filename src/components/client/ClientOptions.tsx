import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getPaginationProps } from '../../store/api/pagination';
import type { DesignClient } from '../../store/designs/designSnapshot';
import { Avatar } from '../Avatar';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ListSkeleton } from '../ListSkeleton';
import { OptionRow } from '../OptionRow';
import { PagedList } from '../PagedList';
import { RequestErrorState } from '../RequestErrorState';
import { SearchField } from '../SearchField';
import { describeClient } from './describeClient';
import { useClientList, type ClientList } from './useClientList';

type ClientOptionsProps = {
  selectedClientId: string | null;
  noClientLabel: string;
  onSelect: (client: DesignClient | null) => void;
  /** Shows "New client", which passes the search text as the name. */
  onCreate?: (name: string) => void;
};

export function ClientOptions({ selectedClientId, noClientLabel, onSelect, onCreate }: ClientOptionsProps) {
  const isOnline = useIsOnline();
  const [search, setSearch] = useState('');
  const list = useClientList(search);

  const header = (
    <>
      {onCreate && (
        <ListRow
          aria-label={isOnline ? 'New client' : undefined}
          title="New client"
          subtitle={isOnline ? search.trim() : 'Needs a connection'}
          color={isOnline ? 'primary' : 'textSecondary'}
          leading={
            <View style={styles.tile}>
              {isOnline ? <IconTile icon="plus" tone="primary" /> : <IconTile icon="cloud-off-outline" />}
            </View>
          }
          trailingIcon={null}
          onPress={isOnline ? () => onCreate(search.trim()) : undefined}
        />
      )}
      {search === '' && (
        <OptionRow
          label={noClientLabel}
          leading={
            <View style={styles.tile}>
              <IconTile icon="account-multiple-outline" />
            </View>
          }
          isSelected={selectedClientId === null}
          onPress={() => onSelect(null)}
        />
      )}
    </>
  );

  return (
    <>
      <View style={styles.padded}>
        <SearchField label="Search clients" value={search} onChangeText={setSearch} />
      </View>
      <PagedList
        {...getPaginationProps(list.query)}
        isPadded={false}
        items={list.clients ?? []}
        keyExtractor={client => client.id}
        renderItem={client => (
          <OptionRow
            label={client.name}
            description={describeClient(client)}
            leading={<Avatar name={client.name} />}
            isSelected={client.id === selectedClientId}
            onPress={() => onSelect(client)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyOptions list={list} isSearching={search !== ''} />}
      />
    </>
  );
}

function EmptyOptions({ list: { clients, query }, isSearching }: { list: ClientList; isSearching: boolean }) {
  if (clients) {
    return <EmptyState isInline title={isSearching ? 'No matching clients' : 'No clients yet'} />;
  }
  if (query.error) {
    return <RequestErrorState query={query} isInline />;
  }
  return (
    <View style={styles.padded}>
      <ListSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.xsmall },
  // Gives the tile the width of an avatar.
  tile: { padding: SPACING.xxsmall },
});
