import type { Services } from '../../src/services/types';
import { readSession } from '../../src/store/session/storedSession';
import { getBillingAccount, type FakeReceipt } from '../apiClient/billing';
import { createSessionClient } from '../apiClient/users';

export type SessionServices = Pick<Services, 'apiBaseUrl' | 'secretStorage'>;

/** Rebuilds the receipt of the signed-in team's App Store subscription, which the seed or an earlier launch bought. */
export async function fetchTeamReceipt({ apiBaseUrl, secretStorage }: SessionServices): Promise<FakeReceipt | null> {
  const session = await readSession(secretStorage);
  if (!session) {
    return null;
  }
  const { id, productIds, subscription } = await getBillingAccount(
    createSessionClient(apiBaseUrl, session.tokens, session.teamId),
  );
  if (subscription?.store !== 'appStore') {
    return null;
  }
  const { plan, scheduledPlan, isRenewing, expiresAt } = subscription;
  const renewalProductId = isRenewing ? productIds[scheduledPlan ?? plan] : null;
  return { purchaseId: id, billingAccountId: id, productId: productIds[plan], renewalProductId, expiresAt };
}
