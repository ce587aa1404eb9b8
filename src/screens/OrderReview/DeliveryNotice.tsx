import { formatWholeDollars } from '@patiowright/core';
import { Banner } from '../../components/Banner';
import type { DeliveryOffer } from './useDeliveryOffer';

const BANNER_PROPS = { tone: 'neutral', icon: 'truck-outline', title: 'Delivery isn’t included.' } as const;

export function DeliveryNotice({ offer }: { offer: DeliveryOffer | null }) {
  if (!offer) {
    return <Banner {...BANNER_PROPS} message="Arrange pickup with the manufacturer." />;
  }
  if (offer.isAdding) {
    return <Banner {...BANNER_PROPS} message="Adding it…" />;
  }
  return (
    <Banner
      {...BANNER_PROPS}
      message={`Add it for ${formatWholeDollars(offer.priceCents)}, or arrange pickup.`}
      action={{ label: 'Add', onPress: offer.addDelivery }}
    />
  );
}
