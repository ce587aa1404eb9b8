import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectUnsyncedCount } from '../../store/saveQueue/unsyncedWork';

export function WaitingSavesRow() {
  const navigation = useAppNavigation();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const isSynced = unsyncedCount === 0;
  return (
    <ListRow
      title="Waiting saves"
      icon={isSynced ? 'cloud-check-outline' : 'cloud-sync-outline'}
      value={isSynced ? 'None' : undefined}
      trailing={!isSynced && <StatusBadge label={`${unsyncedCount} to sync`} tone="warning" />}
      onPress={() => navigation.navigate('SaveQueue')}
    />
  );
}
