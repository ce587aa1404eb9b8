import { z } from 'zod';
import type { ServerContext } from '../context';
import { pushMessageSchema } from '../integrations/push/types';
import { enqueueJob } from '../jobs/enqueueJob';
import type { Job } from '../jobs/types';
import { deleteDeviceToken, listTeamDeviceTokens } from './deviceTokens';

// FCM asks for at least a minute after a 429, which is longer than the queue's first backoff intervals.
const FIRST_DEFERRAL_SECONDS = 60;
// Each deferral doubles the delay, so these span about two hours.
const MAX_DEFERRAL_COUNT = 7;

const payloadSchema = z.object({ teamId: z.uuid(), message: pushMessageSchema, deferralCount: z.int().optional() });

type PushPayload = z.infer<typeof payloadSchema>;

async function deferPush(context: ServerContext, { deferralCount = 0, ...payload }: PushPayload): Promise<void> {
  if (deferralCount >= MAX_DEFERRAL_COUNT) {
    context.logger.warn({ teamId: payload.teamId, deferralCount }, 'Rate-limited push dropped');
    return;
  }
  const delaySeconds = FIRST_DEFERRAL_SECONDS * 2 ** deferralCount;
  await enqueueJob(context, { ...sendPushJob, delaySeconds }, { ...payload, deferralCount: deferralCount + 1 });
}

export const sendPushJob: Job<PushPayload> = {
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
      await deferPush(context, payload);
    }
  },
};
