import { Banner } from '../../../components/Banner';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { OrderSheetProps } from './types';

export function ShippingSheet({ order, ...sheetProps }: OrderSheetProps) {
  const { shippingAddress, note, manufacturer } = order;
  return (
    <Sheet {...sheetProps} title="Shipping" gap="large">
      <Column gap="xxsmall">
        <Text weight="semibold">{shippingAddress.name}</Text>
        <Text selectable>{shippingAddress.address}</Text>
        <Text selectable>{shippingAddress.phone}</Text>
      </Column>
      {note ? (
        <Column gap="xxsmall">
          <Text weight="semibold">Your note</Text>
          <Text>{note}</Text>
        </Column>
      ) : null}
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
