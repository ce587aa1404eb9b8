import { deleteExpiredSessions } from '../auth/sessions';
import { deleteExpiredSignInCodes } from '../auth/signInCodes';
import { sendEmailJob } from '../email/jobs';
import { deleteExpiredInvitations } from '../invitations/invitations';
import { deleteOrphanedMedia } from '../media/orphanedMedia';
import { deleteExpiredStaffSessions } from '../office/auth/staffSessions';
import { reconcilePaymentJob, reconcileUnsettledPayments } from '../payments/paymentJobs';
import { sendPushJob } from '../push/jobs';
import { deleteExpiredRateLimits } from '../rateLimits/rateLimits';
import { deleteOldRenderUsages } from '../renders/quota';
import { generateRenderJob } from '../renders/renderJob';
import { failStalledRenders } from '../renders/renderStates';
import { enqueueSubscriptionSyncs } from '../subscriptions/scheduledSync';
import { acknowledgePurchaseJob, syncSubscriptionJob } from '../subscriptions/syncSubscription';
import { deleteOldWebhookEvents } from '../webhooks/webhookEvents';
import { deleteFailedJobs, releaseAbandonedJobs } from './queueMaintenance';
import type { Job, ScheduledJob } from './types';

const EVERY_MINUTE = '* * * * *';
const HOURLY = '0 * * * *';
const DAILY = '0 9 * * *';

/** These take minutes. They have a worker pool of their own, so that they cannot delay payments and emails. */
export const LONG_JOBS: Job<unknown>[] = [generateRenderJob];

export const SHORT_JOBS: Job<unknown>[] = [
  acknowledgePurchaseJob,
  reconcilePaymentJob,
  sendEmailJob,
  sendPushJob,
  syncSubscriptionJob,
];

export const SCHEDULED_JOBS: ScheduledJob[] = [
  { name: 'deleteExpiredInvitations', cronPattern: DAILY, run: deleteExpiredInvitations },
  { name: 'deleteExpiredRateLimits', cronPattern: HOURLY, run: deleteExpiredRateLimits },
  { name: 'deleteExpiredSessions', cronPattern: DAILY, run: deleteExpiredSessions },
  { name: 'deleteExpiredSignInCodes', cronPattern: HOURLY, run: deleteExpiredSignInCodes },
  { name: 'deleteExpiredStaffSessions', cronPattern: DAILY, run: deleteExpiredStaffSessions },
  { name: 'deleteFailedJobs', cronPattern: DAILY, run: deleteFailedJobs },
  { name: 'deleteOldRenderUsages', cronPattern: DAILY, run: deleteOldRenderUsages },
  { name: 'deleteOldWebhookEvents', cronPattern: DAILY, run: deleteOldWebhookEvents },
  { name: 'deleteOrphanedMedia', cronPattern: DAILY, run: deleteOrphanedMedia },
  { name: 'enqueueSubscriptionSyncs', cronPattern: DAILY, run: enqueueSubscriptionSyncs },
  { name: 'failStalledRenders', cronPattern: EVERY_MINUTE, run: failStalledRenders },
  { name: 'reconcileUnsettledPayments', cronPattern: HOURLY, run: reconcileUnsettledPayments },
  { name: 'releaseAbandonedJobs', cronPattern: EVERY_MINUTE, run: releaseAbandonedJobs },
];
