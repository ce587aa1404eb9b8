import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../store/hooks';
import { selectEditFailure } from '../../store/quoteSettings/quoteSettingsSlice';
import { getSyncStatus, type SyncStatus } from './syncStatus';
import { SyncStatusRow } from './SyncStatusRow';

const REJECTED_STATUS: SyncStatus = {
  icon: 'alert-circle-outline',
  tone: 'error',
  message: 'They didn’t sync. Open this design’s quote to see why.',
};

export function QuoteEditRow({ designId }: { designId: string }) {
  const isOnline = useIsOnline();
  const failure = useAppSelector(state => selectEditFailure(state, designId));
  const status = failure?.isRejected ? REJECTED_STATUS : getSyncStatus(isOnline, failure?.error);
  return <SyncStatusRow title="Quote changes" status={status} />;
}
