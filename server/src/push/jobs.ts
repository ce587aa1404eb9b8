import { z } from 'zod';
import { pushMessageSchema } from '../integrations/push/types';
import { enqueueJob } from '../jobs/enqueueJob';
import type { Job } from '../jobs/types';
import { deleteDeviceToken, listTeamDeviceTokens } from './deviceTokens';

// FCM asks for at least a minute after a 429, which is longer than the queue's first backoff intervals.
const RATE_LIMIT_DELAY_SECONDS = 60;

const payloadSchema = z.object({ teamId: z.uuid(), message: pushMessageSchema });

export const sendPushJob: Job<z.infer<typeof payloadSchema>> = {
  name: 'sendPush',
  payloadSchema,
  // These attempts span a few hours, after which a notification is outdated.
  maxAttempts: 10,
  async run(context, payload) {
    const { teamId, message } = payload;
    // The user may have signed out or left the team since the job was enqueued.
    if (!(await listTeamDeviceTokens(context, teamId)).includes(message.token)) {
      return;
    }
    const result = await context.integrations.pushSender.sendPush(message);
    if (result === 'unregistered') {
      await deleteDeviceToken(context, message.token);
    } else if (result === 'rateLimited') {
      await enqueueJob(context, { ...sendPushJob, delaySeconds: RATE_LIMIT_DELAY_SECONDS }, payload);
    }
  },
};
