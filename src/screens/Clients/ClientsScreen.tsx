import { useState } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { useClientList } from '../../components/client/useClientList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { getTemplateImage } from '../../constants/images';
import type { TabScreenProps } from '../../navigation/routes';
import { ClientResults } from './ClientResults';

export function ClientsScreen({ navigation }: TabScreenProps<'Clients'>) {
  const [search, setSearch] = useState('');
  const list = useClientList(search);
  const newClientAction: ButtonProps = {
    label: 'New client',
    icon: 'plus',
    onPress: () => navigation.navigate('ClientForm'),
  };

  if (search === '' && list.clients?.length === 0) {
    return (
      <Screen header={<TabHeader title="Clients" />} isFullWidth>
        <EmptyState
          image={getTemplateImage('entertainer')}
          title="No clients yet"
          message="Keep each client’s contact details, designs and orders in one place."
          action={newClientAction}
        />
      </Screen>
    );
  }

  const header = (
    <TabHeader title="Clients" actions={<Button {...newClientAction} isCompact />}>
      <SearchField label="Search clients" value={search} onChangeText={setSearch} />
    </TabHeader>
  );
  return (
    <Screen header={header} isFullWidth>
      <ClientResults list={list} onClearSearch={() => setSearch('')} />
    </Screen>
  );
}
