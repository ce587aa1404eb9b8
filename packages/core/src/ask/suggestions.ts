import { getPlaceableProduct, type Catalog } from '../catalog';
import { getDesignWarnings, listItems, SECTION_WIDTH_LIMITS, type DesignSpec } from '../design';
import { getSeatCount } from '../geometry';
import { INCHES_PER_FOOT } from '../units';

const MAX_SUGGESTION_COUNT = 4;

export const ASK_SUGGESTIONS = {
  familyKitchen: 'A grill, a sink and a fridge, with seating',
  pizzaKitchen: 'An L with a pizza oven, a grill and a bar',
  fixWarnings: 'Fix what the design checks found',
  addGrill: 'Add a grill on the right',
  addSink: 'Add a sink with a door under it',
  addFridge: 'Add a refrigerator',
  addSeating: 'Add seating along the back',
  lengthen: 'Make it a foot longer',
  modernFinishes: 'Give it a modern look',
  rusticFinishes: 'Give it a rustic look',
};

/** Returns the requests that suit `spec`, the most useful first. */
export function listAskSuggestions(spec: DesignSpec, catalog: Catalog): string[] {
  const { sections } = spec;
  const categories = new Set(listItems(spec).map(item => getPlaceableProduct(catalog, item.productSku).category));
  const isEmpty = categories.size === 0;
  const hasFixableWarning = getDesignWarnings(spec, catalog).some(warning => warning.suggestedFix);
  const hasSeating = sections.some(section => getSeatCount(spec, section) > 0);
  const canLengthen = sections.every(section => section.widthIn + INCHES_PER_FOOT <= SECTION_WIDTH_LIMITS.maxIn);

  return [
    isEmpty && ASK_SUGGESTIONS.familyKitchen,
    isEmpty && ASK_SUGGESTIONS.pizzaKitchen,
    hasFixableWarning && ASK_SUGGESTIONS.fixWarnings,
    !categories.has('grill') && ASK_SUGGESTIONS.addGrill,
    !categories.has('sink') && ASK_SUGGESTIONS.addSink,
    !categories.has('fridge') && ASK_SUGGESTIONS.addFridge,
    !hasSeating && ASK_SUGGESTIONS.addSeating,
    canLengthen && ASK_SUGGESTIONS.lengthen,
    ASK_SUGGESTIONS.modernFinishes,
    ASK_SUGGESTIONS.rusticFinishes,
  ]
    .filter(suggestion => suggestion !== false)
    .slice(0, MAX_SUGGESTION_COUNT);
}
