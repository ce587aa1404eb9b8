import { DELIVERY_SKU, formatWholeDollars, isDeliveryIncluded, listActiveParts, type Quote } from '@patiowright/core';
import { Banner } from '../../components/Banner';
import { useCatalog } from '../../hooks/useCatalog';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch } from '../../store/hooks';
import { editQuoteSettings } from '../../store/quoteSettings/settingsThunks';

const BANNER_PROPS = { tone: 'neutral', icon: 'truck-outline', title: 'Delivery isn’t included.' } as const;

export function DeliveryNotice({ quote: { designId, snapshot } }: { quote: Quote }) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const delivery = listActiveParts(useCatalog(), 'addOn').find(addOn => addOn.sku === DELIVERY_SKU);

  // A stored quote is immutable, so the add-on goes into the design's next one.
  function addDelivery(): void {
    dispatch(editQuoteSettings(designId, { addOns: { [DELIVERY_SKU]: 1 } }));
    navigation.popTo('Quote', { designId });
    showToast({ message: 'Delivery added. Check the new total.', tone: 'success' });
  }

  if (isDeliveryIncluded(snapshot)) {
    return null;
  }
  if (!delivery) {
    return <Banner {...BANNER_PROPS} message="Arrange pickup with the manufacturer." />;
  }
  return (
    <Banner
      {...BANNER_PROPS}
      message={`Add it for ${formatWholeDollars(delivery.priceCents)}, or arrange pickup.`}
      action={{ label: 'Add', onPress: addDelivery }}
    />
  );
}
