import { FURNISHED_L_SPEC } from '../../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import { ASK_SUGGESTIONS, listAskSuggestions } from '../../src';
import { buildItem, buildSingleSectionSpec } from '../support/designBuilders';

test('an empty design is first offered a whole kitchen', () => {
  const [firstSuggestion] = listAskSuggestions(buildSingleSectionSpec(), STARTER_CATALOG);

  expect(firstSuggestion).toBe(ASK_SUGGESTIONS.familyKitchen);
});

test('a design with a fixable warning is first offered the fix', () => {
  const specWithoutDoor = buildSingleSectionSpec({ items: [buildItem('sink', 40)] });

  const [firstSuggestion] = listAskSuggestions(specWithoutDoor, STARTER_CATALOG);

  expect(firstSuggestion).toBe(ASK_SUGGESTIONS.fixWarnings);
});

test('a furnished design is offered nothing that it already has', () => {
  expect(listAskSuggestions(FURNISHED_L_SPEC, STARTER_CATALOG)).toEqual([
    ASK_SUGGESTIONS.lengthen,
    ASK_SUGGESTIONS.modernFinishes,
    ASK_SUGGESTIONS.rusticFinishes,
  ]);
});
