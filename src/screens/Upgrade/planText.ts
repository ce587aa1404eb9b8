import {
  formatDate,
  FREE_DESIGN_LIMIT,
  MONTHLY_RENDER_LIMIT,
  PLAN_LABELS,
  type PaidPlan,
  type Subscription,
  type SubscriptionPlan,
} from '@patiowright/core';
import type { Headline } from '../../constants/featureHeadlines';

export const PLAN_BENEFITS: Record<PaidPlan, string[]> = {
  pro: ['Unlimited designs', 'Quote PDFs, plans and custom lines', 'Order and track delivery'],
  proPlus: [
    'Everything in Pro',
    'Design by typing or talking',
    'See it full size in your yard',
    `${MONTHLY_RENDER_LIMIT} photo renders a month`,
  ],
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
