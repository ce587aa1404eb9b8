import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { selectUnsyncedClients } from '../../store/clients/localClient';
import { selectUnsyncedDesigns } from '../../store/designs/designSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { retryRequested } from '../../store/saveQueue/saveQueueSlice';
import { QueueSummary } from './QueueSummary';
import { UnsyncedClientCard } from './UnsyncedClientCard';
import { UnsyncedDesignCard } from './UnsyncedDesignCard';

export function SaveQueueScreen({ navigation }: ScreenProps<'SaveQueue'>) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const clients = useAppSelector(selectUnsyncedClients);
  const designs = useAppSelector(selectUnsyncedDesigns);
  const header = <ScreenHeader title="Waiting saves" onBack={navigation.goBack} />;

  if (clients.length === 0 && designs.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title="Everything is saved"
          message="Nothing on this device is waiting to sync."
          secondaryAction={{ label: 'Done', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const canSync = isOnline && (clients.length > 0 || designs.some(design => design.waitingSaveCount > 0));
  const saveStatuses = [...clients, ...designs].map(({ saveStatus }) => saveStatus);
  const isSyncing = saveStatuses.includes('saving');
  return (
    <Screen
      header={header}
      footer={canSync && <Button label="Sync now" isBusy={isSyncing} onPress={() => dispatch(retryRequested())} />}
      isBannerHidden
    >
      <ScrollBody>
        <QueueSummary saveStatuses={saveStatuses} />
        {clients.map(client => (
          <UnsyncedClientCard key={client.id} client={client} />
        ))}
        {designs.map(design => (
          <UnsyncedDesignCard key={design.id} design={design} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
