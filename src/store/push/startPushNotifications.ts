import { api } from '../api/api';
import type { AppStore } from '../createAppStore';
import type { StoreDependencies } from '../dependencies';
import { observeState } from '../observeState';
import { registerDeviceToken } from './pushThunks';

/** Keeps the device's token registered for the signed-in user, and shows messages that arrive in the foreground. */
export function startPushNotifications(store: AppStore, { services, sessionManager }: StoreDependencies): () => void {
  const { push, notifications, crashReporter } = services;
  if (!sessionManager.getScope()) {
    // After an offline sign-out the server still has the token. If this fails too, the next launch tries again.
    push.deleteToken().catch(() => undefined);
    return () => undefined;
  }

  const registerToken = () => store.dispatch(registerDeviceToken());
  void registerToken();
  const stopFunctions = [
    push.subscribeToTokenRefresh(registerToken),
    observeState(
      store,
      state => state.api.config.focused && state.api.config.online,
      isActiveAndOnline => isActiveAndOnline && registerToken(),
    ),
    push.subscribeToMessages(notification => {
      store.dispatch(api.util.invalidateTags(['Order', 'Design']));
      notifications.showNotification(notification).catch(crashReporter.recordError);
    }),
  ];
  return () => stopFunctions.forEach(stopListening => stopListening());
}
