import type { Me, Subscription, SubscriptionPlan } from '@patiowright/core';
import { getBillingAccount, type ApiUser } from '../../../dev/apiClient';

export const PRO_PRODUCT_ID = 'patiowright.pro.monthly';
export const PRO_PLUS_PRODUCT_ID = 'patiowright.proplus.monthly';

export async function getPlan(user: ApiUser): Promise<SubscriptionPlan> {
  return (await user.requestJson<Me>('GET', '/v1/me')).team.plan;
}

export async function getSubscription(user: ApiUser): Promise<Subscription | null> {
  return (await getBillingAccount(user)).subscription;
}
