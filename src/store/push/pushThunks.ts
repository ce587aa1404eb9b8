import type { AppThunk } from '../createAppStore';

/** A failure needs no handling, because this runs again on reconnecting and on each return to the foreground. */
export function registerDeviceToken(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, sendRequest }) => {
    if ((await services.permissions.checkPermission('notifications')) !== 'granted') {
      return;
    }
    const token = await services.push.getToken().catch(() => undefined);
    if (token) {
      await sendRequest({ method: 'PUT', path: '/v1/me/device-token', body: { token } });
    }
  };
}

/** Shows the system's prompt unless the user has already answered it. */
export function requestNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.permissions.requestPermission('notifications');
    await dispatch(registerDeviceToken());
  };
}
