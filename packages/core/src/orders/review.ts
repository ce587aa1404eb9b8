import type { QuoteSnapshot } from '../api/quotes';
import { listWarningMessages } from '../design';
import { DELIVERY_SKU } from '../pricing';
import { formatDate } from '../units';

export function isDeliveryIncluded({ settings }: QuoteSnapshot): boolean {
  return settings.addOns.some(addOn => addOn.sku === DELIVERY_SKU);
}

/** The distinct messages of the warnings that were open when the design was quoted. */
export function listQuoteWarnings({ spec, catalog }: QuoteSnapshot): string[] {
  return [...new Set(listWarningMessages(spec, catalog))];
}

/** A ship date is a calendar date, `2027-02-05`, and reads the same in every time zone. */
export function formatShipDate(shipDate: string): string {
  return formatDate(shipDate, 'UTC');
}
