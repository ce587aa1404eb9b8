import type { PermissionName, Permissions, PermissionStatus } from '../../src/services/permissions';
import { createObservable, type Observable } from './observable';

export type FakePermissions = Permissions & {
  statuses: Record<PermissionName, Observable<PermissionStatus>>;
  settingsOpenCount: Observable<number>;
};

/** Permissions whose prompt is always accepted. Set a status to `denied` for the other outcome. */
export function createFakePermissions(): FakePermissions {
  const createStatus = () => createObservable<PermissionStatus>('undetermined');
  const statuses = {
    camera: createStatus(),
    microphone: createStatus(),
    photos: createStatus(),
    notifications: createStatus(),
  };
  const settingsOpenCount = createObservable(0);

  return {
    statuses,
    settingsOpenCount,
    checkPermission: async name => statuses[name].getValue(),
    requestPermission: async name => {
      if (statuses[name].getValue() === 'undetermined') {
        statuses[name].setValue('granted');
      }
      return statuses[name].getValue();
    },
    openSettings: async () => settingsOpenCount.setValue(settingsOpenCount.getValue() + 1),
  };
}
