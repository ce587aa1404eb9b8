import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../services/permissions';
import { useServices } from '../services/ServicesContext';
import { useIsAppActive } from './useIsAppActive';

export type Permission = {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  /** Shows the system's prompt if it still allows one, and resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => void;
};

/** Tracks a permission, and checks it again whenever the app returns to the foreground, as it does from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    async function checkPermission(): Promise<void> {
      const checkedStatus = await permissions.checkPermission(name);
      // On Android a check cannot tell a denied permission from an undetermined one.
      setStatus(previous => (previous === 'denied' && checkedStatus === 'undetermined' ? previous : checkedStatus));
    }
    if (isAppActive) {
      checkPermission();
    }
  }, [permissions, name, isAppActive]);

  const requestPermission = useCallback(async () => {
    const isGranted = (await permissions.requestPermission(name)) === 'granted';
    setStatus(isGranted ? 'granted' : 'denied');
    return isGranted;
  }, [permissions, name]);

  return { status, requestPermission, openSettings: () => permissions.openSettings() };
}
