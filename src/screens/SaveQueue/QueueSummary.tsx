import { EmptyState } from '../../components/EmptyState';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SaveStatus } from '../../store/designs/localDesign';
import { useAppSelector } from '../../store/hooks';
import { selectHasRejectedEdit } from '../../store/quoteSettings/quoteSettingsSlice';
import type { SyncStatus } from './syncStatus';

function getSummary(isOnline: boolean, hasRejectedWork: boolean): SyncStatus & { title: string } {
  if (hasRejectedWork) {
    return {
      icon: 'cloud-alert-outline',
      tone: 'error',
      title: 'Needs your attention',
      message: 'Some work couldn’t sync.',
    };
  }
  const title = 'Safe on this device';
  return isOnline
    ? { icon: 'cloud-sync-outline', tone: 'success', title, message: 'What you save syncs by itself.' }
    : {
        icon: 'cloud-off-outline',
        tone: 'warning',
        title,
        message: 'You’re offline. Saves sync\nwhen you’re back online.',
      };
}

export function QueueSummary({ saveStatuses }: { saveStatuses: SaveStatus[] }) {
  const isOnline = useIsOnline();
  const hasRejectedWork = useAppSelector(selectHasRejectedEdit) || saveStatuses.includes('notSaved');
  return <EmptyState {...getSummary(isOnline, hasRejectedWork)} isInline />;
}
