import { PLAN_LABELS, type BillingStore } from '@patiowright/core';
import type { ComponentProps } from 'react';
import { Banner } from '../../components/Banner';
import { useServices } from '../../services/ServicesContext';
import type { IncompletePurchaseStatus } from '../../store/billing/purchaseOutcome';
import type { PlanOffer } from './usePlanOffer';
import type { PurchaseActions } from './usePurchaseActions';

const STORE_NAMES: Record<BillingStore, string> = { appStore: 'the App Store', googlePlay: 'Google Play' };

const PURCHASE_NOTICES: Record<IncompletePurchaseStatus, ComponentProps<typeof Banner>> = {
  pending: {
    icon: 'clock-outline',
    title: 'Purchase pending.',
    message: 'Your plan starts once the payment is approved.',
  },
  cancelled: { tone: 'neutral', title: 'Purchase canceled.', message: 'You weren’t charged.' },
  failed: {
    tone: 'error',
    message: 'The purchase didn’t go through. Check your connection and payment method, then try again.',
  },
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

type PurchaseNoticeProps = { offer: PlanOffer; actions: PurchaseActions };

/** Shows the first of: the result of the last action, the reason that nothing is for sale, and an overdue payment. */
export function PurchaseNotice({ offer, actions }: PurchaseNoticeProps) {
  const { billing } = useServices();
  if (actions.incompleteStatus) {
    return <Banner {...PURCHASE_NOTICES[actions.incompleteStatus]} />;
  }

  switch (offer.status) {
    case 'adminRequired':
      return <Banner tone="neutral" icon="lock-outline" message="Ask a team admin to change the plan." />;
    case 'otherStore':
      // App Review rejects an app that names another mobile platform.
      return (
        <Banner
          tone="neutral"
          message="Your plan is billed by another app store. Change or cancel it on the device that bought it."
        />
      );
    case 'offline':
      return <Banner tone="neutral" icon="cloud-off-outline" message="Connect to see prices and change your plan." />;
    case 'serverFailed':
      return <RetryBanner message="We couldn’t load your plan." onRetry={offer.retryRequest} />;
    case 'storeFailed':
      return (
        <RetryBanner
          message={`We couldn’t get prices from ${STORE_NAMES[billing.store]}.`}
          onRetry={offer.retryRequest}
        />
      );
  }

  const subscription = offer.account?.subscription;
  if (!subscription?.isInGracePeriod) {
    return null;
  }
  return (
    <Banner
      title="Your last payment failed."
      message={`Update your payment method to keep ${PLAN_LABELS[subscription.plan]}.`}
      action={{ label: 'Update', onPress: actions.openManagement }}
    />
  );
}

function RetryBanner({ message, onRetry }: { message: string; onRetry: () => void }) {
  return <Banner tone="error" message={message} action={{ label: 'Retry', onPress: onRetry }} />;
}
