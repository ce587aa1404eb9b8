import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../../constants/layout';
import { getPaginationProps } from '../../store/api/pagination';
import type { DesignClient } from '../../store/designs/designSnapshot';
import { Avatar } from '../Avatar';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { ListSkeleton } from '../ListSkeleton';
import { OptionRow } from '../OptionRow';
import { PagedList } from '../PagedList';
import { RequestErrorState } from '../RequestErrorState';
import { SearchField } from '../SearchField';
import { describeClient } from './describeClient';
import { formatClientStatus } from './formatClientStatus';
import { IconAvatar } from './IconAvatar';
import { useClientList, type ClientList } from './useClientList';

type ClientOptionsProps = {
  selectedClientId: string | null;
  noClientLabel: string;
  onSelect: (client: DesignClient | null) => void;
  /** Shows "New client", which passes the search text as the name. */
  onCreate?: (name: string) => void;
};

export function ClientOptions({ selectedClientId, noClientLabel, onSelect, onCreate }: ClientOptionsProps) {
  const [search, setSearch] = useState('');
  const list = useClientList(search);

  const header = (
    <>
      {onCreate && (
        <ListRow
          aria-label="New client"
          title="New client"
          subtitle={search.trim()}
          color="primary"
          leading={<IconAvatar icon="plus" tone="primary" />}
          trailingIcon={null}
          onPress={() => onCreate(search.trim())}
        />
      )}
      {search === '' && (
        <OptionRow
          label={noClientLabel}
          leading={<IconAvatar icon="account-multiple-outline" />}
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
            description={[formatClientStatus(client), describeClient(client)].filter(Boolean).join(' · ')}
            leading={<Avatar name={client.name} />}
            isSelected={client.id === selectedClientId}
            onPress={() => onSelect(client)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyOptions list={list} isSearching={search !== ''} />
          </View>
        }
      />
    </>
  );
}

function EmptyOptions({ list: { clients, query }, isSearching }: { list: ClientList; isSearching: boolean }) {
  if (!clients) {
    return query.error ? <RequestErrorState query={query} isInline /> : <ListSkeleton label="Loading clients" />;
  }
  if (isSearching) {
    return (
      <EmptyState
        isInline
        icon="magnify"
        tone="neutral"
        title="No matching clients"
        message="Try another name, address, phone or email."
      />
    );
  }
  return (
    <EmptyState
      isInline
      icon="account-multiple-plus-outline"
      title="No clients yet"
      message="The clients you add show up here."
    />
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.xsmall },
  empty: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.large },
});
