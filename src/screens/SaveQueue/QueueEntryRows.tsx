import { Fragment } from 'react';
import { formatDayAndTime } from '../../components/design/formatDay';
import { Divider } from '../../components/Divider';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../constants/colors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../store/hooks';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import type { QueueEntry } from '../../store/saveQueue/queueEntry';
import { selectDesignEntries, selectSendFailure, type SendFailure } from '../../store/saveQueue/saveQueueSlice';

type EntryState = { icon: IconName; tone: Tone; message: string };

const ENTRY_TYPE_LABELS: Record<QueueEntry['type'], string> = {
  createDesign: 'New design',
  saveVersion: 'New version',
};
const QUEUED_STATE: EntryState = { icon: 'clock-outline', tone: 'neutral', message: 'Next in line' };

function getFirstEntryState(isOnline: boolean, failure: SendFailure | undefined): EntryState {
  if (!isOnline) {
    return { icon: 'cloud-off-outline', tone: 'warning', message: 'Waiting for a connection' };
  }
  if (!failure) {
    return { icon: 'cloud-upload-outline', tone: 'success', message: 'Sending…' };
  }
  if (failure.error.code === 'designLocked') {
    const message = `${getErrorMessage(failure.error)} Your save syncs when they finish.`;
    return { icon: 'lock-outline', tone: 'warning', message };
  }
  return { icon: 'refresh', tone: 'warning', message: 'We couldn’t send it yet, and will keep trying.' };
}

/** The queued saves of one design, oldest first, each with its state. */
export function QueueEntryRows({ designId }: { designId: string }) {
  const isOnline = useIsOnline();
  const entries = useAppSelector(state => selectDesignEntries(state, designId));
  const failure = useAppSelector(state => selectSendFailure(state, designId));

  return entries.map((entry, index) => {
    const { message, ...appearance } = index === 0 ? getFirstEntryState(isOnline, failure) : QUEUED_STATE;
    return (
      <Fragment key={entry.id}>
        <Divider />
        <ListRow
          title={`${ENTRY_TYPE_LABELS[entry.type]} · ${formatDayAndTime(entry.updatedAt)}`}
          subtitle={message}
          leading={<IconTile {...appearance} />}
        />
      </Fragment>
    );
  });
}
