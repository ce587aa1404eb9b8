import { formatCount } from '@patiowright/core';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectUnsyncedDesigns } from '../../store/designs/designSelectors';
import { useAppSelector } from '../../store/hooks';

export function WaitingSavesRow() {
  const navigation = useAppNavigation();
  const unsyncedCount = useAppSelector(selectUnsyncedDesigns).length;
  const isSynced = unsyncedCount === 0;
  return (
    <ListRow
      title="Waiting saves"
      icon={isSynced ? 'cloud-check-outline' : 'cloud-sync-outline'}
      value={isSynced ? 'None' : undefined}
      trailing={!isSynced && <StatusBadge label={formatCount(unsyncedCount, 'design')} tone="warning" />}
      onPress={() => navigation.navigate('SaveQueue')}
    />
  );
}
