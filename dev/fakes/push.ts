import type { Notifications, Push, PushNotification } from '../../src/services/push';
import { createFakeLinkSource, type FakeLinkSource } from './links';
import { createObservable, type Observable } from './observable';

const POLL_INTERVAL_MS = 1000;

export type FakePush = Push &
  FakeLinkSource & {
    refreshToken: () => void;
    /** Delivers the messages that wait at the dev server's fake push sender. */
    fetchMessages: () => Promise<void>;
  };

export type FakeNotifications = Notifications & {
  /** Newest first. */
  shownNotifications: Observable<PushNotification[]>;
  tapNotification: (notification: PushNotification) => void;
};

export function createFakePush(apiBaseUrl: string, createToken: () => string): FakePush {
  const refreshCount = createObservable(0);
  const lastMessage = createObservable<PushNotification | null>(null);
  let token: string | undefined;
  return {
    ...createFakeLinkSource(),
    getToken: async () => (token ??= createToken()),
    async deleteToken() {
      token = undefined;
    },
    refreshToken() {
      token = createToken();
      refreshCount.setValue(refreshCount.getValue() + 1);
    },
    subscribeToTokenRefresh: refreshCount.subscribe,
    subscribeToMessages: listener => lastMessage.subscribe(message => message && listener(message)),
    async fetchMessages() {
      if (token) {
        const response = await fetch(`${apiBaseUrl}/dev/push/${token}/deliveries`, { method: 'POST' });
        const messages: PushNotification[] = await response.json();
        messages.forEach(lastMessage.setValue);
      }
    },
  };
}

/** A poll that fails while the dev server is down is simply repeated. */
export function startPushPolling(push: FakePush): void {
  setInterval(() => push.fetchMessages().catch(() => undefined), POLL_INTERVAL_MS);
}

export function createFakeNotifications(): FakeNotifications {
  const { openLink, subscribeToLinks } = createFakeLinkSource();
  const shownNotifications = createObservable<PushNotification[]>([]);
  return {
    shownNotifications,
    subscribeToLinks,
    showNotification: async notification =>
      shownNotifications.setValue([notification, ...shownNotifications.getValue()]),
    tapNotification(notification) {
      shownNotifications.setValue(shownNotifications.getValue().filter(shown => shown !== notification));
      openLink(notification.url);
    },
  };
}
