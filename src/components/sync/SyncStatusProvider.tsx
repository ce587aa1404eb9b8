import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import { useToast } from '../../hooks/useToast';
import type { RootStackParamList } from '../../navigation/routes';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { selectLatestNotice, type SaveNotice } from '../../store/saveQueue/saveNoticeSlice';
import { ScreenBannerContext } from '../Screen';
import type { ToastOptions } from '../toast/ToastContext';
import { isNoticeOnScreen } from './isNoticeOnScreen';
import { OfflineBanner } from './OfflineBanner';

const OFFLINE_BANNER = <OfflineBanner />;

function buildToast(notice: SaveNotice, openSaveQueue: () => void): ToastOptions {
  if (notice.type === 'conflictResolved') {
    return {
      message: `“${notice.designName}” was saved on another device first, so your save is version ${notice.version}.`,
    };
  }
  const message =
    notice.type === 'clientRejected'
      ? `“${notice.clientName}” wasn’t saved. ${getErrorMessage(notice.error)}`
      : `“${notice.designName}” wasn’t saved. ${notice.error.message}`;
  return { message, tone: 'error', action: { label: 'Review', onPress: openSaveQueue } };
}

type SyncStatusProviderProps = PropsWithChildren<{ navigationRef: NavigationContainerRef<RootStackParamList> }>;

/** Gives every screen below it the offline banner, and shows the save queue's notices as toasts. */
export function SyncStatusProvider({ navigationRef, children }: SyncStatusProviderProps) {
  const store = useAppStore();
  const { showToast } = useToast();
  const notice = useAppSelector(selectLatestNotice);

  useEffect(() => {
    if (notice && !isNoticeOnScreen(notice, navigationRef.getCurrentRoute(), store.getState())) {
      showToast(buildToast(notice, () => navigationRef.navigate('SaveQueue')));
    }
  }, [notice, showToast, navigationRef, store]);

  return <ScreenBannerContext value={OFFLINE_BANNER}>{children}</ScreenBannerContext>;
}
