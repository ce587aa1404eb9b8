import type { BillingAccount, SubmitPurchaseRequest } from '@patiowright/core';
import { secondsInHour } from 'date-fns/constants';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { callProvider } from '../integrations/providerCalls';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimits';
import { getBillingAccount } from './billingAccounts';
import { syncSubscription } from './syncSubscription';

const PURCHASES_PER_USER: RateLimit = { name: 'purchasesPerUser', maxCount: 60, windowSeconds: secondsInHour };

/** Any member may deliver a purchase that was made for the team. Only an admin may claim one that has no team. */
export async function submitPurchase(
  context: ServerContext,
  { userId, teamId, role }: Caller,
  { store, proof }: SubmitPurchaseRequest,
): Promise<BillingAccount> {
  await consumeRateLimit(context, PURCHASES_PER_USER, userId);
  const purchase = await callProvider(context, store, storeApi => storeApi.resolveProof(proof));
  const claimingTeamId = role === 'admin' ? teamId : null;
  const subscription = purchase && (await syncSubscription(context, { ...purchase, store }, claimingTeamId));

  if (!subscription) {
    throw new ApiError({ code: 'purchaseInvalid' }, `proof is not a completed purchase: store=${store}`);
  }
  if (subscription.teamId === null) {
    throw new ApiError({ code: 'adminRequired' }, 'Binding a purchase to the team requires the admin role');
  }
  if (subscription.teamId !== teamId) {
    throw new ApiError({ code: 'purchaseOwnedByOtherTeam' }, `The purchase is not bound to teamId=${teamId}`);
  }
  return getBillingAccount(context, teamId);
}
