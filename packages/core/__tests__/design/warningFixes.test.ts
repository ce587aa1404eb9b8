import { findItem, listItems } from '../../src';
import {
  buildGrillSection,
  buildItem,
  buildSingleSectionSpec,
  buildSpec,
  buildSpecWithItems,
} from '../support/designBuilders';
import { applyWarningFix, findWarning } from '../support/warnings';

describe('fixes', () => {
  test('give added items the lowest unused ids', () => {
    const spec = buildSpecWithItems(buildItem('burner', 40, { id: 'item-2' }));

    expect(listItems(applyWarningFix(spec, 'missingVents')).map(item => item.id)).toEqual([
      'item-2',
      'item-1',
      'item-3',
    ]);
  });

  test('center a door of matching width under a grill', () => {
    const fixedSpec = applyWarningFix(buildSingleSectionSpec(buildGrillSection(30)), 'missingAccessDoor');

    expect(findItem(fixedSpec, 'item-1')?.item).toMatchObject({ productSku: 'DOR-BLAZE-DOUBLE-32', offsetIn: 31 });
  });

  test("add a fixture to another section when the appliance's own is full", () => {
    const spec = buildSpec('L', { widthIn: 28, depthIn: 24, items: [buildItem('fridge', 2)] }, {});

    expect(findItem(applyWarningFix(spec, 'missingOutlet'), 'item-1')?.section.id).toBe('section-2');
  });

  test('move the door with its grill to make a landing area', () => {
    const spec = buildSingleSectionSpec(buildGrillSection(2, buildItem('door', 10)));

    expect(listItems(applyWarningFix(spec, 'insufficientLanding')).map(item => item.offsetIn)).toEqual([12, 20]);
  });

  test('move an unused door under a grill instead of adding one', () => {
    const spec = buildSingleSectionSpec(buildGrillSection(30, buildItem('door', 2)));

    expect(listItems(applyWarningFix(spec, 'missingAccessDoor'))).toEqual([
      buildItem('grill', 30),
      buildItem('door', 38),
    ]);
  });

  test("leave a sink's door and add another for the grill", () => {
    const spec = buildSingleSectionSpec(buildGrillSection(45, buildItem('sink', 3), buildItem('door', 2)));

    expect(findWarning(spec, 'missingAccessDoor')?.suggestedFix?.label).toBe('Add door');
  });

  describe('for a refrigerator beside a burner on a full section', () => {
    const fullSection = { widthIn: 44, items: [buildItem('burner', 2), buildItem('fridge', 18)] };

    test('move it to another section', () => {
      const warning = findWarning(buildSpec('L', fullSection, {}), 'fridgeNearHeat');

      expect(warning?.suggestedFix?.label).toBe('Move to the right section');
    });

    test('widen the only section', () => {
      const warning = findWarning(buildSingleSectionSpec(fullSection), 'fridgeNearHeat');

      expect(warning?.suggestedFix?.label).toBe('Widen to 4′5″ and move the refrigerator');
    });
  });

  describe('for a grill between two sinks', () => {
    test('insert the missing landing area on both sides', () => {
      const section = buildGrillSection(30, buildItem('sink', 10), buildItem('sink', 68, { id: 'right-sink' }));

      const fixedSpec = applyWarningFix(buildSingleSectionSpec(section), 'insufficientLanding');

      expect(listItems(fixedSpec).map(item => item.offsetIn)).toEqual([37, 10, 94]);
    });

    test('are replaced by advice at the end of a 20 ft section', () => {
      const fullSection = buildGrillSection(185, buildItem('sink', 165), buildItem('sink', 223, { id: 'right-sink' }));

      const warning = findWarning(buildSingleSectionSpec({ ...fullSection, widthIn: 240 }), 'insufficientLanding');

      expect(warning).not.toHaveProperty('suggestedFix');
      expect(warning?.message).toContain('Move it, or the appliance beside it, to another section.');
    });
  });
});
