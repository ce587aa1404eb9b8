import { useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Row } from '../../components/Stack';
import { TabHeader } from '../../components/TabHeader';
import { useDesignList } from '../../hooks/useDesignList';
import { useIsContractor } from '../../hooks/useIsContractor';
import { useNewDesignAction } from '../../hooks/useNewDesignAction';
import { ClientFilter } from './ClientFilter';
import { HomeContent } from './HomeContent';
import { useClientFilter } from './useClientFilter';

export function HomeScreen() {
  const isContractor = useIsContractor();
  const [search, setSearch] = useState('');
  const { client, setClient } = useClientFilter();
  const list = useDesignList({ search, clientId: client?.id });
  const newDesignAction = useNewDesignAction();

  const isFiltered = search !== '' || client !== null;
  const hasNoDesigns = !isFiltered && list.designs?.length === 0;
  const clearFilters = () => {
    setSearch('');
    setClient(null);
  };

  const header = (
    <TabHeader title="Designs" actions={!hasNoDesigns && <Button {...newDesignAction} isCompact />}>
      {!hasNoDesigns && (
        <Row>
          <SearchField
            label="Search designs"
            placeholder={client ? 'Search' : 'Search designs'}
            value={search}
            onChangeText={setSearch}
            isFlexible
          />
          {isContractor && <ClientFilter client={client} onChange={setClient} />}
        </Row>
      )}
    </TabHeader>
  );
  return (
    <Screen header={header} isFullWidth>
      <HomeContent list={list} isFiltered={isFiltered} onClearFilters={clearFilters} />
    </Screen>
  );
}
