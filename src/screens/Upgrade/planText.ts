import {
  formatDate,
  FREE_DESIGN_LIMIT,
  MONTHLY_RENDER_LIMIT,
  PLAN_LABELS,
  type Feature,
  type PaidPlan,
  type Subscription,
  type SubscriptionPlan,
} from '@patiowright/core';

type Headline = { title: string; subtitle: string };

export const PLAN_BENEFITS: Record<PaidPlan, string[]> = {
  pro: ['Unlimited designs', 'Quote PDFs, plans and custom lines', 'Order and track delivery'],
  proPlus: [
    'Everything in Pro',
    'Design by typing or talking',
    'See it full size in your yard',
    `${MONTHLY_RENDER_LIMIT} photo renders a month`,
  ],
};

export const FEATURE_HEADLINES: Record<Feature, Headline> = {
  unlimitedDesigns: {
    title: 'Keep unlimited designs',
    subtitle: `Free keeps ${FREE_DESIGN_LIMIT}. Pro and Pro+ have no limit.`,
  },
  quotePdf: { title: 'Send this quote as a PDF', subtitle: 'PDFs come with Pro and Pro+.' },
  drawings: { title: 'Get dimensioned plans', subtitle: 'Plans come with Pro and Pro+.' },
  customLines: { title: 'Add your own line items', subtitle: 'Custom lines come with Pro and Pro+.' },
  orders: { title: 'Order your kitchen', subtitle: 'Ordering comes with Pro and Pro+.' },
  ask: { title: 'Just ask for what you want', subtitle: 'Ask comes with Pro+.' },
  augmentedReality: { title: 'See it in your own yard', subtitle: 'AR and photo renders come with Pro+.' },
  photoRenders: { title: 'Picture it in your yard', subtitle: 'Photo renders come with Pro+.' },
};

export const PLAN_HEADLINES: Record<SubscriptionPlan, Headline> = {
  free: { title: 'From design to delivery', subtitle: `You’re on Free, which keeps ${FREE_DESIGN_LIMIT} designs.` },
  pro: { title: 'You’re on Pro', subtitle: 'Pro+ adds Ask, AR and photo renders.' },
  proPlus: { title: 'You’re on Pro+', subtitle: 'Every feature is yours.' },
};

export function describeRenewal({ expiresAt, isRenewing, scheduledPlan, isInGracePeriod }: Subscription): string {
  const date = formatDate(expiresAt);
  if (isInGracePeriod) {
    return `Payment due by ${date}`;
  }
  if (scheduledPlan) {
    return `Changes to ${PLAN_LABELS[scheduledPlan]} on ${date}`;
  }
  return isRenewing ? `Renews ${date}` : `Ends ${date}`;
}

export function describeActivePlan(plan: SubscriptionPlan): string {
  return `Your ${PLAN_LABELS[plan]} plan is active.`;
}
