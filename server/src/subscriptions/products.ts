import { PAID_PLANS, type PaidPlan } from '@patiowright/core';
import type { ServerConfig } from '../config';

/** Both stores use the same product ids. */
export function getProductIds(config: ServerConfig): Record<PaidPlan, string> {
  return { pro: config.PRO_PRODUCT_ID, proPlus: config.PRO_PLUS_PRODUCT_ID };
}

export function findProductPlan(config: ServerConfig, productId: string | null): PaidPlan | null {
  const productIds = getProductIds(config);
  return PAID_PLANS.find(plan => productIds[plan] === productId) ?? null;
}
