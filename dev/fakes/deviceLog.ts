import type { RemoteFile } from '../../src/services/files';
import type { Services } from '../../src/services/types';

/** What the app has handed to the device, oldest first. */
export type DeviceLog = {
  haptics: ('selection' | 'success' | 'error')[];
  openedUrls: string[];
  recordedErrors: Error[];
  sharedFiles: RemoteFile[];
};

type LoggingServices = Pick<Services, 'crashReporter' | 'fileSharing' | 'haptics' | 'openUrl'>;

/** The services that return nothing to the app. Their fakes only record each call. */
export function createLoggingServices(): LoggingServices & { deviceLog: DeviceLog } {
  const deviceLog: DeviceLog = { haptics: [], openedUrls: [], recordedErrors: [], sharedFiles: [] };
  return {
    deviceLog,
    crashReporter: { recordError: error => deviceLog.recordedErrors.push(error) },
    fileSharing: {
      shareFile: async file => {
        deviceLog.sharedFiles.push(file);
      },
    },
    haptics: {
      playSelection: () => deviceLog.haptics.push('selection'),
      playSuccess: () => deviceLog.haptics.push('success'),
      playError: () => deviceLog.haptics.push('error'),
    },
    openUrl: async url => {
      deviceLog.openedUrls.push(url);
    },
  };
}
