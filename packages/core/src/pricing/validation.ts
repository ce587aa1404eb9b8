import type { FieldError } from '../api/errors';
import { findProduct, type Catalog } from '../catalog';
import type { DesignSpec } from '../design/schema';
import { formatMoney } from '../units';
import type { QuoteLine } from './lines';
import { priceDesign, type DesignPrice } from './priceDesign';
import { MAX_AMOUNT_CENTS, type QuoteSettings } from './settings';

/** Checks the rules that `quoteSettingsSchema` cannot, because they depend on the catalog and the design's price. */
export function validateQuoteSettings(spec: DesignSpec, catalog: Catalog, settings: QuoteSettings): FieldError[] {
  const addOnErrors = validateAddOns(catalog, settings);
  return addOnErrors.length > 0 ? addOnErrors : validateDesignPrice(priceDesign(spec, catalog, settings), settings);
}

export function validateAddOns(catalog: Catalog, { addOns }: QuoteSettings): FieldError[] {
  const hasUnknownAddOn = addOns.some(addOn => findProduct(catalog, addOn.sku)?.category !== 'addOn');
  return hasUnknownAddOn ? [{ path: 'addOns', message: 'One of these add-ons isn’t in the catalog.' }] : [];
}

/** The price rules of `validateQuoteSettings`, for a caller that has already priced the design with `settings`. */
export function validateDesignPrice(
  { totals, manufacturerTotalCents }: DesignPrice,
  settings: QuoteSettings,
): FieldError[] {
  if (totals.subtotalCents < manufacturerTotalCents) {
    // The client may be reading the screen, so the message states neither the cost nor the markup.
    return [{ path: 'customLines', message: 'That discount is more than this quote allows. Try a smaller one.' }];
  }
  if (totals.totalCents > MAX_AMOUNT_CENTS) {
    return [{ path: 'customLines', message: `A quote can total up to ${formatMoney(MAX_AMOUNT_CENTS)}.` }];
  }
  if (settings.fixedDepositCents !== undefined && settings.fixedDepositCents > totals.totalCents) {
    return [{ path: 'fixedDepositCents', message: 'The deposit can’t be more than the total.' }];
  }
  return [];
}

/** Returns the lines that prevent a new quote. A customer-supplied product is not ordered, so it never does. */
export function listDiscontinuedLines(lines: QuoteLine[], catalog: Catalog): QuoteLine[] {
  return lines.filter(line => line.sku && !line.isCustomerSupplied && !findProduct(catalog, line.sku)?.active);
}
