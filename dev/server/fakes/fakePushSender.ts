import type { PushMessage, PushSender } from '../../../server/src/integrations/push/types';

export type FakePushSender = PushSender & {
  /** Removes and returns the messages that wait for a device, oldest first. */
  drainMessages: (token: string) => PushMessage[];
};

export function createFakePushSender(): FakePushSender {
  const messagesByToken = new Map<string, PushMessage[]>();
  return {
    async sendPush(message) {
      messagesByToken.set(message.token, [...(messagesByToken.get(message.token) ?? []), message]);
      return 'sent';
    },
    drainMessages(token) {
      const messages = messagesByToken.get(token) ?? [];
      messagesByToken.delete(token);
      return messages;
    },
  };
}
