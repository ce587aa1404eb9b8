import { ORDER_NOTIFICATION_CHANNEL_ID } from '@patiowright/core';
import { z } from 'zod';
import { createGoogleClient, googleConfigSchema } from '../google/googleClient';
import type { PushMessage, PushSender } from './types';

const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const STATUS_TOO_MANY_REQUESTS = 429;

export const fcmConfigSchema = googleConfigSchema.extend({ FCM_PROJECT_ID: z.string().regex(/^[a-z0-9-]+$/) });

const rateLimitErrorSchema = z.object({ response: z.object({ status: z.literal(STATUS_TOO_MANY_REQUESTS) }) });
const errorBodySchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});
const detailedErrorSchema = z.object({ response: z.object({ data: errorBodySchema }) });

/** The other codes can stem from our payload or configuration, so they say nothing about the token. */
function isUnregisteredError(error: unknown): boolean {
  const details = detailedErrorSchema.safeParse(error).data?.response.data.error.details ?? [];
  return details.some(detail => detail.errorCode === 'UNREGISTERED');
}

function buildFcmMessage({ token, title, body, tag, url }: PushMessage): object {
  return {
    token,
    notification: { title, body },
    data: { tag, url },
    android: { notification: { channel_id: ORDER_NOTIFICATION_CHANNEL_ID, tag } },
    apns: { headers: { 'apns-collapse-id': tag }, payload: { aps: { sound: 'default' } } },
  };
}

export function createFcmPushSender(
  config: z.infer<typeof fcmConfigSchema>,
  fetchImplementation: typeof fetch,
): PushSender {
  const client = createGoogleClient(config, FCM_SCOPE, fetchImplementation);
  const url = `https://fcm.googleapis.com/v1/projects/${config.FCM_PROJECT_ID}/messages:send`;

  return {
    async sendPush(message) {
      try {
        await client.request({ method: 'POST', url, data: { message: buildFcmMessage(message) } });
        return 'sent';
      } catch (error) {
        if (isUnregisteredError(error)) {
          return 'unregistered';
        }
        if (rateLimitErrorSchema.safeParse(error).success) {
          return 'rateLimited';
        }
        throw error;
      }
    },
  };
}
