import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../../constants/layout';
import { getPaginationProps } from '../../store/api/pagination';
import type { DesignClient } from '../../store/designs/designSnapshot';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { OptionRow } from '../OptionRow';
import { PagedList } from '../PagedList';
import { SearchField } from '../SearchField';
import { describeClient } from './describeClient';
import { EmptyClientOptions } from './EmptyClientOptions';
import { formatClientStatus } from './formatClientStatus';
import { IconAvatar } from './IconAvatar';
import { useClientList } from './useClientList';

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
        ListEmptyComponent={<EmptyClientOptions list={list} isSearching={search !== ''} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.xsmall },
});
