import { DELIVERY_SKU, listActiveParts, priceDesign, type Part, type Quote } from '@patiowright/core';
import { useCatalog } from '../../hooks/useCatalog';
import { useStoreQuote } from '../../hooks/useStoreQuote';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch } from '../../store/hooks';
import { editQuoteSettings } from '../../store/quoteSettings/settingsThunks';

export type DeliveryOffer = { priceCents: number; isAdding: boolean; addDelivery: () => void };

/** A stored quote is immutable, so adding delivery stores a new one. Returns null if delivery is no longer sold. */
export function useDeliveryOffer(
  { designId, version, snapshot }: Quote,
  onQuoteReplaced: (quoteId: string) => void,
): DeliveryOffer | null {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { isStoring, storeQuote } = useStoreQuote({
    message: 'Prices have changed since this quote. Add delivery to a new one.',
    tone: 'error',
    action: { label: 'New quote', onPress: () => navigation.popTo('Quote', { designId }) },
  });
  const delivery = listActiveParts(useCatalog(), 'addOn').find(addOn => addOn.sku === DELIVERY_SKU);

  async function replaceQuote(addOn: Part): Promise<void> {
    const settings = { ...snapshot.settings, addOns: [...snapshot.settings.addOns, { sku: addOn.sku, qty: 1 }] };
    // With the quote's own prices in the expected total, the server rejects the request if any of them has changed.
    const catalog = { ...snapshot.catalog, products: [...snapshot.catalog.products, addOn] };
    const expectedTotalCents = priceDesign(snapshot.spec, catalog, settings).totals.totalCents;
    const quoteId = await storeQuote({ ...settings, designId, version, expectedTotalCents });
    if (quoteId) {
      dispatch(editQuoteSettings(designId, { addOns: { [addOn.sku]: 1 } }));
      showToast({ message: 'Delivery added', tone: 'success' });
      onQuoteReplaced(quoteId);
    }
  }

  if (!delivery) {
    return null;
  }
  return { priceCents: delivery.priceCents, isAdding: isStoring, addDelivery: () => replaceQuote(delivery) };
}
