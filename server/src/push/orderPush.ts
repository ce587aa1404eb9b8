import { buildOrderDeepLink, type OrderStatus } from '@patiowright/core';
import type { ServerContext } from '../context';
import { enqueueJob } from '../jobs/enqueueJob';
import type { OrderRow } from '../orders/schema';
import { listTeamDeviceTokens } from './deviceTokens';
import { sendPushJob } from './jobs';

/** A notification replaces the order's earlier one with the same `topic`. */
type OrderUpdate = { topic: OrderStatus | 'shipDate'; headline: string };

/** Enqueues one job for each of the team's devices. The text has no amounts, since it appears on a lock screen. */
export async function enqueueOrderPush(
  transaction: ServerContext,
  order: OrderRow,
  update: OrderUpdate,
): Promise<void> {
  const { id: orderId, number, teamId, snapshot } = order;
  if (!teamId) {
    return;
  }
  const content = {
    title: `Order ${number}: ${update.headline}`,
    body: snapshot.client ? `${snapshot.designName} for ${snapshot.client.name}` : snapshot.designName,
    tag: `${orderId}:${update.topic}`,
    url: buildOrderDeepLink({ teamId, orderId }),
  };
  for (const token of await listTeamDeviceTokens(transaction, teamId)) {
    await enqueueJob(transaction, sendPushJob, { teamId, message: { ...content, token } });
  }
}
