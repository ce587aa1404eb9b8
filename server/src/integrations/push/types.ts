import { z } from 'zod';

export const pushMessageSchema = z.object({
  token: z.string(),
  title: z.string(),
  body: z.string(),
  /** A message replaces the notification that has the same tag, so a retry shows no second one. */
  tag: z.string(),
  /** The deep link that a tap opens. */
  url: z.string(),
});

export type PushMessage = z.infer<typeof pushMessageSchema>;

/** `unregistered` means that the token will never work again. */
export type PushResult = 'sent' | 'unregistered' | 'rateLimited';

export type PushSender = {
  sendPush: (message: PushMessage) => Promise<PushResult>;
};
