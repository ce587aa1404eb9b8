import { formatDate, PLAN_LABELS, type Subscription } from '@patiowright/core';
import type { ComponentProps } from 'react';
import { Banner } from '../../components/Banner';
import type { IncompletePurchaseStatus, PurchaseOutcome } from '../../store/billing/purchaseOutcome';
import { describeActivePlan } from './planText';

const PURCHASE_NOTICES: Record<IncompletePurchaseStatus, ComponentProps<typeof Banner>> = {
  pending: {
    icon: 'clock-outline',
    title: 'Purchase pending.',
    message: 'Your plan starts once the payment is approved.',
  },
  cancelled: { tone: 'neutral', title: 'Purchase canceled.', message: 'You weren’t charged.' },
  failed: {
    tone: 'error',
    message: 'The purchase didn’t go through. Check your payment method and try again.',
  },
  serverFailed: { tone: 'error', message: 'We couldn’t check your current plan, so you weren’t charged. Try again.' },
  unconfirmed: {
    icon: 'clock-outline',
    title: 'Your purchase is safe.',
    message: 'We couldn’t confirm it yet and will try again automatically.',
  },
  invalid: { tone: 'error', message: 'The store couldn’t verify this purchase. Tap Restore to try again.' },
  inactive: { tone: 'neutral', message: 'This store account has no active subscription.' },
  restoreFailed: { tone: 'error', message: 'We couldn’t restore your purchases. Sign in to the store and try again.' },
  ownedByOtherTeam: {
    message: 'This store account already pays for another team. Switch to that team, or use another store account.',
  },
  paidByOtherAccount: {
    message: 'Another store account pays for your plan. Change it from that account, so you aren’t billed twice.',
  },
};

function describeConfirmation({ plan, scheduledPlan, expiresAt }: Subscription): string {
  return scheduledPlan ? `${PLAN_LABELS[scheduledPlan]} starts on ${formatDate(expiresAt)}.` : describeActivePlan(plan);
}

export function OutcomeNotice({ outcome }: { outcome: PurchaseOutcome }) {
  if (outcome.status === 'confirmed') {
    return <Banner tone="success" message={describeConfirmation(outcome.subscription)} />;
  }
  return <Banner {...PURCHASE_NOTICES[outcome.status]} />;
}
