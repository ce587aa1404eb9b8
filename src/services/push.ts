import type { LinkSource } from './links';

export type PushNotification = {
  title: string;
  body: string;
  /** A notification replaces an earlier one with the same tag. */
  tag: string;
  /** The deep link that a tap opens. */
  url: string;
};

/** Remote messages. Its links are those of tapped notifications that the system showed in the background. */
export type Push = LinkSource & {
  getToken: () => Promise<string>;
  /** Makes the current token undeliverable. The next `getToken` returns a new one. */
  deleteToken: () => Promise<void>;
  subscribeToTokenRefresh: (listener: () => void) => () => void;
  /** Reports only the messages that arrive in the foreground, which the system does not show. */
  subscribeToMessages: (listener: (notification: PushNotification) => void) => () => void;
};

/** The notifications that the app shows itself. Its links are those of the tapped ones. */
export type Notifications = LinkSource & {
  showNotification: (notification: PushNotification) => Promise<void>;
};
