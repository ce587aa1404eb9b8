import Big from 'big.js';
import { z } from 'zod';
import { createNameSchema } from '../api/text';
import { identifierSchema } from '../design/schema';
import { CENTS_PER_DOLLAR, formatMoney, formatQuantity } from '../units';

export const MAX_CUSTOM_LINE_COUNT = 200;
export const MAX_ADD_ON_QUANTITY = 99;
/** The limit of any amount on a quote. It keeps every amount within a 32-bit integer. */
export const MAX_AMOUNT_CENTS = 999_999_999;

const MAX_ADD_ON_COUNT = 100;
const MAX_PERCENT_DECIMAL_COUNT = 3;
const MAX_QUANTITY_DECIMAL_COUNT = 2;
const MAX_CUSTOM_QUANTITY = 10_000;
const MIN_FIXED_DEPOSIT_CENTS = CENTS_PER_DOLLAR;
const AMOUNT_LIMIT_MESSAGE = `Enter an amount up to ${formatMoney(MAX_AMOUNT_CENTS)}.`;

function createDecimalSchema(maxDecimalCount: number): z.ZodNumber {
  return z
    .number()
    .refine(value => Big(value).round(maxDecimalCount).eq(value), `Use up to ${maxDecimalCount} decimals.`);
}

function createPercentSchema(label: string, minPct: number, maxPct: number): z.ZodNumber {
  const rangeMessage = `${label} can be ${minPct}% to ${maxPct}%.`;
  return createDecimalSchema(MAX_PERCENT_DECIMAL_COUNT).min(minPct, rangeMessage).max(maxPct, rangeMessage);
}

const amountSchema = z.int(AMOUNT_LIMIT_MESSAGE).max(MAX_AMOUNT_CENTS, AMOUNT_LIMIT_MESSAGE);

export const fixedDepositSchema = amountSchema.min(
  MIN_FIXED_DEPOSIT_CENTS,
  `Enter a deposit of at least ${formatMoney(MIN_FIXED_DEPOSIT_CENTS)}.`,
);

export const addOnSchema = z.object({ sku: identifierSchema, qty: z.int().min(1).max(MAX_ADD_ON_QUANTITY) });

/** A discount is a custom line with a negative `unitCents`. */
export const customLineSchema = z.object({
  description: createNameSchema('Describe this line.'),
  qty: createDecimalSchema(MAX_QUANTITY_DECIMAL_COUNT)
    .positive('Enter a quantity above zero.')
    .max(MAX_CUSTOM_QUANTITY, `Enter a quantity up to ${formatQuantity(MAX_CUSTOM_QUANTITY)}.`),
  unitCents: amountSchema.min(-MAX_AMOUNT_CENTS, AMOUNT_LIMIT_MESSAGE),
});

export const quoteSettingsSchema = z.object({
  markupPct: createPercentSchema('Markup', 0, 300),
  taxPct: createPercentSchema('Tax', 0, 30),
  depositPct: createPercentSchema('Deposit', 1, 100),
  /** Replaces `depositPct` when present. */
  fixedDepositCents: fixedDepositSchema.optional(),
  addOns: z
    .array(addOnSchema)
    .max(MAX_ADD_ON_COUNT)
    .refine(addOns => new Set(addOns.map(addOn => addOn.sku)).size === addOns.length, 'List each add-on once.'),
  customLines: z
    .array(customLineSchema.extend({ id: identifierSchema.optional() }))
    .max(MAX_CUSTOM_LINE_COUNT, `A quote can have up to ${MAX_CUSTOM_LINE_COUNT} custom lines.`),
});

export type CustomLine = z.infer<typeof customLineSchema>;
export type QuoteSettings = z.infer<typeof quoteSettingsSchema>;

export const DEFAULT_QUOTE_SETTINGS: QuoteSettings = {
  markupPct: 0,
  taxPct: 0,
  depositPct: 50,
  addOns: [],
  customLines: [],
};

/** A line that was stored without an id is identified by its index. */
export function identifyCustomLines({ customLines }: QuoteSettings): (CustomLine & { id: string })[] {
  return customLines.map((line, index) => ({ ...line, id: line.id ?? `custom-${index}` }));
}
