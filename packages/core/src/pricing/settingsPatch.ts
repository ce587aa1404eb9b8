import { z } from 'zod';
import { identifierSchema } from '../design/schema';
import {
  addOnSchema,
  customLineSchema,
  fixedDepositSchema,
  identifyCustomLines,
  quoteSettingsSchema,
  type QuoteSettings,
} from './settings';

/**
 * An edit of quote settings, in the manner of a JSON merge patch: what it omits is kept, and null removes.
 * It therefore keeps a teammate's other edits, and applying it twice changes nothing.
 */
export const quoteSettingsPatchSchema = quoteSettingsSchema
  .extend({
    fixedDepositCents: fixedDepositSchema.nullable(),
    /** Quantities by SKU. */
    addOns: z.record(identifierSchema, addOnSchema.shape.qty.nullable()),
    /** Lines by id. A new id adds a line at the end. */
    customLines: z.record(identifierSchema, customLineSchema.nullable()),
  })
  .partial();

export type QuoteSettingsPatch = z.infer<typeof quoteSettingsPatchSchema>;

type Entry<Value> = [key: string, value: Value];

function patchEntries<Value>(entries: Entry<Value>[], changes: Record<string, Value | null> = {}): Entry<Value>[] {
  const valuesByKey = new Map([...entries, ...Object.entries(changes)]);
  return [...valuesByKey].filter((entry): entry is Entry<Value> => entry[1] !== null);
}

export function applyQuoteSettingsPatch(settings: QuoteSettings, patch: QuoteSettingsPatch): QuoteSettings {
  const { markupPct, taxPct, depositPct, fixedDepositCents } = { ...settings, ...patch };
  const addOnEntries = settings.addOns.map(({ sku, qty }): Entry<number> => [sku, qty]);
  const lineEntries = patchEntries(
    identifyCustomLines(settings).map(({ id, ...line }) => [id, line]),
    patch.customLines,
  );
  return {
    markupPct,
    taxPct,
    depositPct,
    ...(fixedDepositCents ? { fixedDepositCents } : {}),
    addOns: patchEntries(addOnEntries, patch.addOns).map(([sku, qty]) => ({ sku, qty })),
    customLines: lineEntries.map(([id, line]) => ({ ...line, id })),
  };
}

/** Returns one patch with the values of `earlier`, overridden by those of `later`. */
export function mergeQuoteSettingsPatches(earlier: QuoteSettingsPatch, later: QuoteSettingsPatch): QuoteSettingsPatch {
  return {
    ...earlier,
    ...later,
    addOns: { ...earlier.addOns, ...later.addOns },
    customLines: { ...earlier.customLines, ...later.customLines },
  };
}
