import { formatDayAndTime } from '../../components/design/formatDay';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../store/hooks';
import type { QueueEntry } from '../../store/saveQueue/queueEntry';
import { selectDesignEntries, selectSendFailure } from '../../store/saveQueue/saveQueueSlice';
import { getSyncStatus, type SyncStatus } from './syncStatus';
import { SyncStatusRow } from './SyncStatusRow';

const ENTRY_TYPE_LABELS: Record<QueueEntry['type'], string> = {
  createDesign: 'New design',
  saveVersion: 'New version',
};
const QUEUED_STATUS: SyncStatus = { icon: 'clock-outline', tone: 'neutral', message: 'Next in line' };

/** The queued saves of one design, oldest first, each with its status. */
export function QueueEntryRows({ designId }: { designId: string }) {
  const isOnline = useIsOnline();
  const entries = useAppSelector(state => selectDesignEntries(state, designId));
  const failure = useAppSelector(state => selectSendFailure(state, designId));

  return entries.map((entry, index) => (
    <SyncStatusRow
      key={entry.id}
      title={`${ENTRY_TYPE_LABELS[entry.type]} · ${formatDayAndTime(entry.updatedAt)}`}
      status={index === 0 ? getSyncStatus(isOnline, failure?.error) : QUEUED_STATUS}
    />
  ));
}
