import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/colors';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import type { RequestError } from '../../store/http/requestError';

export type SyncStatus = { icon: IconName; tone: Tone; message: string };

/** Describes work that the app is sending, or will send again by itself. */
export function getSyncStatus(isOnline: boolean, lastError: RequestError | undefined): SyncStatus {
  if (!isOnline) {
    return { icon: 'cloud-off-outline', tone: 'warning', message: 'Waiting for a connection' };
  }
  if (!lastError) {
    return { icon: 'cloud-upload-outline', tone: 'success', message: 'Sending…' };
  }
  if (lastError.code === 'designLocked') {
    const message = `${getErrorMessage(lastError)} Your save syncs when they finish.`;
    return { icon: 'lock-outline', tone: 'warning', message };
  }
  return { icon: 'refresh', tone: 'warning', message: 'We couldn’t send it yet, and will keep trying.' };
}
