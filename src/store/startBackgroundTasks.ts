import { startQueryPersistence } from './api/queryPersistence';
import { startPurchaseDelivery } from './billing/startPurchaseDelivery';
import { startConnectionMonitor } from './connection/startConnectionMonitor';
import type { AppStore } from './createAppStore';
import type { StoreDependencies } from './dependencies';
import { startDesignCachePersistence } from './designs/designCachePersistence';
import { startDraftAutosave } from './drafts/startDraftAutosave';
import { startLockRelease } from './editLock/startLockRelease';
import { startMembershipMonitor } from './membership/startMembershipMonitor';
import { startPushNotifications } from './push/startPushNotifications';
import { startSettingsSync } from './quoteSettings/startSettingsSync';
import { startSaveQueue } from './saveQueue/startSaveQueue';
import { startThumbnailUploads } from './thumbnails/startThumbnailUploads';

/** Starts work that lasts as long as the store, and returns the function that stops it. */
type StartTask = (store: AppStore, dependencies: StoreDependencies) => () => void;

const BACKGROUND_TASKS: StartTask[] = [
  startConnectionMonitor,
  startMembershipMonitor,
  startQueryPersistence,
  startDesignCachePersistence,
  startDraftAutosave,
  startSaveQueue,
  startSettingsSync,
  startThumbnailUploads,
  startLockRelease,
  startPurchaseDelivery,
  startPushNotifications,
];

export function startBackgroundTasks(store: AppStore, dependencies: StoreDependencies): () => void {
  const stopFunctions = BACKGROUND_TASKS.map(startTask => startTask(store, dependencies));
  return () => stopFunctions.forEach(stopTask => stopTask());
}
