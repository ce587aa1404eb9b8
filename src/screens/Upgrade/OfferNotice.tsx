import { PLAN_LABELS, type BillingStore } from '@patiowright/core';
import { Banner } from '../../components/Banner';
import { useServices } from '../../services/ServicesContext';
import type { PlanOffer } from './usePlanOffer';

const STORE_NAMES: Record<BillingStore, string> = { appStore: 'the App\u00A0Store', googlePlay: 'Google Play' };

/** Says why nothing is for sale, or else that a payment is overdue. */
export function OfferNotice({ offer }: { offer: PlanOffer }) {
  const { billing } = useServices();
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
      return <RetryBanner message="We couldn’t load prices." onRetry={offer.retryRequest} />;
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
      message={`Update how you pay to keep ${PLAN_LABELS[subscription.plan]}.`}
    />
  );
}

function RetryBanner({ message, onRetry }: { message: string; onRetry: () => void }) {
  return <Banner tone="error" message={message} action={{ label: 'Retry', onPress: onRetry }} />;
}
