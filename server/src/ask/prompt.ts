import {
  DEFAULT_BACKSPLASH_IN,
  DEFAULT_OVERHANG_IN,
  DEFAULT_STEP_UP,
  END_CLEARANCE_IN,
  formatProductTitle,
  getDesignWarnings,
  getUnitPriceCents,
  isPlaceableProduct,
  SECTION_DEPTH_LIMITS,
  SECTION_HEIGHT_LIMITS,
  SECTION_WIDTH_LIMITS,
  type AccountType,
  type AskRequest,
  type Catalog,
  type DesignIssue,
  type LengthLimits,
  type Product,
} from '@patiowright/core';
import type { ModelMessage } from '../integrations/ai/types';
import type { ModelReply } from './modelReply';

function formatLimits({ minIn, maxIn }: LengthLimits): string {
  return `${minIn} to ${maxIn}`;
}

const RULES = `You edit modular outdoor kitchens in the Patiowright app. Lengths are in inches.
The user message is JSON with the user's request (text), the current design (spec) and its warnings.

# Reply
- "edit": the intents that carry out the request, in order. Change nothing that was not asked for.
- "message": at most two sentences in the user's language, without ids, SKUs or prices. Use it to ask about an unclear request, to answer a question, to say that the catalog lacks a product, or to decline a request that is not about this kitchen. You will not see this exchange again.
- "acceptFix": only after an edit was rejected with a suggestedFix.

# Design
- Sections run from left to right as the cook sees them. Straight has 1 to 3, L has 2, U has 3 and island has 1. A new section takes the lowest unused id of the form section-N.
- A section is ${formatLimits(SECTION_WIDTH_LIMITS)} wide, ${formatLimits(SECTION_HEIGHT_LIMITS)} high and ${formatLimits(SECTION_DEPTH_LIMITS)} deep. "Longer" refers to its width.
- Pass on a size that the user states even when it is out of range. The app then explains the limit.
- Items stay ${END_CLEARANCE_IN} from each end. Doors and drawers fit under grills and sinks.
- Seating is an overhang, usually ${DEFAULT_OVERHANG_IN}. A raised bar is a stepUp, usually ${DEFAULT_STEP_UP.heightIn} high and ${DEFAULT_STEP_UP.depthIn} deep. A backsplash is usually ${DEFAULT_BACKSPLASH_IN} high and excludes a raised bar.

# Intents
- A null size, finish or sideHint keeps the current value. A null stepUp or plunge removes it.
- Use only SKUs and color ids from the catalog. Give each new item an unused itemId.
- Do not compute positions. Name an area of the section, or a relation to an item on the same section, which may be one that you have just added. "alignedWith" means above or below it. Use "offset", measured from the left end, only for a distance that the user states, and null only to turn an item to the other side.
- For an item on the back, state left and right as seen from behind. In the spec, offsetIn is always from the cook's left.
- Adding or moving a grill adds the plunge area that it needs. Remove a plunge area that you leave empty.
- "fixWarnings" adds missing outlets, gas shutoffs, vents and access doors, and corrects clearances. End with it when you design a whole kitchen.`;

/** 1 for the cheapest product of its category. */
function getPriceRank(product: Product, products: Product[]): number {
  const cheaperProducts = products.filter(
    other => other.category === product.category && getUnitPriceCents(other) < getUnitPriceCents(product),
  );
  return cheaperProducts.length + 1;
}

function describeProduct(product: Product, price: number): string {
  const { sku, category } = product;
  const details = isPlaceableProduct(product) ? [product.widthIn, product.mountType] : [];
  return [sku, category, formatProductTitle(product), price, ...details].join(' | ');
}

/**
 * The same for every user of `accountType`, so that the provider can cache it. Catalog prices are a contractor's cost,
 * which a reply must not reveal to a client, so the model receives only their ranks.
 */
export function buildInstructions({ products, colors }: Catalog, accountType: AccountType | null): string {
  const hasPrices = accountType === 'homeowner';
  const priceTitle = hasPrices ? 'price in cents, for comparison only' : 'price rank in its category, 1 is cheapest';
  const offeredProducts = products.filter(
    ({ active, category }) => active && category !== 'structure' && category !== 'addOn',
  );
  return [
    RULES,
    `\n# Catalog: SKU | category | name | ${priceTitle} | width | mount`,
    ...offeredProducts.map(product =>
      describeProduct(product, hasPrices ? getUnitPriceCents(product) : getPriceRank(product, offeredProducts)),
    ),
    '\n# Colors: id | name',
    ...colors.map(({ id, name }) => `${id} | ${name}`),
  ].join('\n');
}

export function buildRequestMessage({ text, spec }: AskRequest, catalog: Catalog): ModelMessage {
  const warnings = getDesignWarnings(spec, catalog).map(warning => warning.message);
  return { role: 'user', content: JSON.stringify({ text, spec, warnings }) };
}

export function buildRetryMessages(rejectedReply: ModelReply, error: DesignIssue): ModelMessage[] {
  const advice = error.suggestedFix
    ? 'Reply "acceptFix" unless the fix contradicts the request. Otherwise send the whole edit again, corrected.'
    : 'Send the whole edit again, corrected, or a message if the request cannot be met.';
  return [
    { role: 'assistant', content: JSON.stringify({ reply: rejectedReply }) },
    { role: 'developer', content: `The edit was rejected and nothing changed: ${JSON.stringify(error)}\n${advice}` },
  ];
}
