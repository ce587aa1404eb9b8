import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ClientErrorBanner } from '../../components/client/ClientErrorBanner';
import { formatClientStatus } from '../../components/client/formatClientStatus';
import { formatDayAndTime } from '../../components/design/formatDay';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { UnsyncedClient } from '../../store/clients/localClient';
import { getSyncStatus } from './syncStatus';
import { SyncStatusRow } from './SyncStatusRow';

export function UnsyncedClientCard({ client }: { client: UnsyncedClient }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  // The client's screen leads to its designs, one of which can be open in a Designer under this screen.
  const openClient = () => {
    navigation.popToTop();
    navigation.navigate('ClientDetail', { clientId: client.id });
  };

  return (
    <Card>
      <ListRow
        title={client.name}
        subtitle={formatClientStatus(client)}
        maxTitleLineCount={2}
        leading={<Avatar name={client.name} />}
        onPress={openClient}
      />
      {client.saveStatus === 'notSaved' ? (
        <ClientErrorBanner client={client} style={styles.error} />
      ) : (
        <SyncStatusRow
          title={`New client · ${formatDayAndTime(client.createdAt)}`}
          status={getSyncStatus(isOnline, client.sendError)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ error: { marginHorizontal: SPACING.medium, marginBottom: SPACING.medium } });
