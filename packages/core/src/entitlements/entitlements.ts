export const PAID_PLANS = ['pro', 'proPlus'] as const;
/** In ascending order: each plan includes the features of those before it. */
export const SUBSCRIPTION_PLANS = ['free', ...PAID_PLANS] as const;

export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];
export type PaidPlan = (typeof PAID_PLANS)[number];

export const PLAN_LABELS: Record<SubscriptionPlan, string> = { free: 'Free', pro: 'Pro', proPlus: 'Pro+' };

export const FREE_DESIGN_LIMIT = 3;
/** Photo renders per team and UTC calendar month. */
export const MONTHLY_RENDER_LIMIT = 30;

const REQUIRED_PLAN_BY_FEATURE = {
  unlimitedDesigns: 'pro',
  quotePdf: 'pro',
  drawings: 'pro',
  customLines: 'pro',
  orders: 'pro',
  ask: 'proPlus',
  augmentedReality: 'proPlus',
  photoRenders: 'proPlus',
} satisfies Record<string, PaidPlan>;

export type Feature = keyof typeof REQUIRED_PLAN_BY_FEATURE;

/** Returns the lowest plan that includes `feature`. */
export function getRequiredPlan(feature: Feature): PaidPlan {
  return REQUIRED_PLAN_BY_FEATURE[feature];
}

export function isHigherPlan(plan: SubscriptionPlan, otherPlan: SubscriptionPlan): boolean {
  return SUBSCRIPTION_PLANS.indexOf(plan) > SUBSCRIPTION_PLANS.indexOf(otherPlan);
}

export function hasEntitlement(plan: SubscriptionPlan, feature: Feature): boolean {
  return !isHigherPlan(getRequiredPlan(feature), plan);
}

export function canCreateDesign(plan: SubscriptionPlan, designCount: number): boolean {
  return hasEntitlement(plan, 'unlimitedDesigns') || designCount < FREE_DESIGN_LIMIT;
}
