import { formatDayAndTime } from '../../components/design/formatDay';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectPendingClient } from '../../store/clients/pendingClientsSlice';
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
const CLIENT_PENDING_STATUS: SyncStatus = { ...QUEUED_STATUS, message: 'Syncs after its client' };

/** The queued saves of one design, oldest first, each with its status. */
export function QueueEntryRows({ designId }: { designId: string }) {
  const isOnline = useIsOnline();
  const entries = useAppSelector(state => selectDesignEntries(state, designId));
  const failure = useAppSelector(state => selectSendFailure(state, designId));
  const pendingClient = useAppSelector(state => selectPendingClient(state, entries.at(0)?.client?.id));
  const firstStatus = pendingClient ? CLIENT_PENDING_STATUS : getSyncStatus(isOnline, failure?.error);

  return entries.map((entry, index) => (
    <SyncStatusRow
      key={entry.id}
      title={`${ENTRY_TYPE_LABELS[entry.type]} · ${formatDayAndTime(entry.updatedAt)}`}
      status={index === 0 ? firstStatus : QUEUED_STATUS}
    />
  ));
}
