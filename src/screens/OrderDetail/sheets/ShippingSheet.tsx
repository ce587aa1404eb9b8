import { Banner } from '../../../components/Banner';
import { DetailList } from '../../../components/DetailList';
import { Sheet } from '../../../components/Sheet';
import type { OrderSheetProps } from './types';

export function ShippingSheet({ order, ...sheetProps }: OrderSheetProps) {
  const { shippingAddress, note, manufacturer } = order;
  return (
    <Sheet {...sheetProps} title="Shipping">
      <DetailList
        details={[
          { icon: 'account-outline', label: 'Name', text: shippingAddress.name },
          { icon: 'map-marker-outline', label: 'Address', text: shippingAddress.address },
          { icon: 'phone-outline', label: 'Phone', text: shippingAddress.phone },
          { icon: 'note-text-outline', label: 'Your note', text: note },
        ]}
      />
      {!order.isDeliveryIncluded && (
        <Banner
          tone="neutral"
          icon="truck-outline"
          title="Delivery isn’t included."
          message={`Arrange it with ${manufacturer.name}.`}
        />
      )}
    </Sheet>
  );
}
