import { LARGE_U_SPEC } from '../../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  countDesignWarnings,
  createDesignSpec,
  DEFAULT_STEP_UP,
  findItem,
  getDesignWarnings,
  LAYOUTS,
  listItems,
  validateDesignSpec,
  type Catalog,
  type DesignCommand,
  type DesignIssue,
  type DesignSpec,
  type DesignWarningCode,
  type PlacedItem,
  type Section,
} from '../../src';
import {
  applySuggestedFix,
  buildCatalogWithDiscontinued,
  buildItem,
  buildPlunge,
  buildSingleSectionSpec,
  buildSpec,
} from '../support/designBuilders';

function findWarning(
  spec: DesignSpec,
  code: DesignWarningCode,
  catalog: Catalog = STARTER_CATALOG,
): DesignIssue | undefined {
  return getDesignWarnings(spec, catalog).find(warning => warning.code === code);
}

function applyWarningFix(spec: DesignSpec, code: DesignWarningCode): DesignSpec {
  return applySuggestedFix(spec, findWarning(spec, code));
}

function buildSpecWithItems(...items: PlacedItem[]): DesignSpec {
  return buildSingleSectionSpec({ items });
}

function buildGrillSection(offsetIn: number, ...otherItems: PlacedItem[]): Partial<Section> {
  return { plunge: buildPlunge(offsetIn), items: [buildItem('grill', offsetIn), ...otherItems] };
}

test.each<[DesignWarningCode, string, DesignSpec]>([
  ['missingOutlet', 'a refrigerator without an outlet', buildSpecWithItems(buildItem('fridge', 4))],
  [
    'missingGasShutoff',
    'a burner with only an electrical shutoff',
    buildSpecWithItems(buildItem('burner', 4), buildItem('disconnect', 40)),
  ],
  ['missingVents', 'a burner with one vent', buildSpecWithItems(buildItem('burner', 4), buildItem('vent', 40))],
  [
    'missingAccessDoor',
    'a sink whose door is beside it',
    buildSpecWithItems(buildItem('sink', 4), buildItem('door', 40)),
  ],
  ['missingAccessDoor', 'a grill without a door', buildSingleSectionSpec(buildGrillSection(30))],
  [
    'missingAccessDoor',
    'a door that is less than half below a grill',
    buildSingleSectionSpec(buildGrillSection(30, buildItem('door', 21))),
  ],
  ['insufficientLanding', '11 in beside a grill', buildSingleSectionSpec(buildGrillSection(11))],
  [
    'insufficientLanding',
    '23 in on both sides of a grill',
    buildSingleSectionSpec({ ...buildGrillSection(23), widthIn: 79 }),
  ],
  [
    'insufficientLanding',
    'a sink 11 in from a grill',
    buildSingleSectionSpec(buildGrillSection(30, buildItem('sink', 4))),
  ],
  [
    'fridgeNearHeat',
    'a refrigerator 11 in from a burner',
    buildSpecWithItems(buildItem('burner', 2), buildItem('fridge', 26)),
  ],
  [
    'fridgeNearHeat',
    'a refrigerator around the corner from a burner',
    buildSpec('L', { items: [buildItem('fridge', 70)] }, { items: [buildItem('burner', 2)] }),
  ],
  [
    'insufficientCutoutSpacing',
    'footprints 1 in apart',
    buildSpecWithItems(buildItem('fridge', 2), buildItem('sink', 27)),
  ],
  [
    'insufficientHoodClearance',
    'a grill near a backsplash',
    buildSingleSectionSpec({ ...buildGrillSection(30), depthIn: 25, backsplashIn: 4 }),
  ],
  [
    'insufficientHoodClearance',
    'a hooded griddle near a raised bar',
    buildSingleSectionSpec({ depthIn: 29, stepUp: DEFAULT_STEP_UP, items: [buildItem('griddle', 30)] }),
  ],
  ['emptyPlunge', 'a plunge area without a grill', buildSingleSectionSpec({ plunge: buildPlunge(30) })],
  [
    'plungeDropMismatch',
    'a drop 1.5 in from the cut-out height',
    buildSingleSectionSpec({ ...buildGrillSection(30), plunge: buildPlunge(30, { dropIn: 10 }) }),
  ],
  ['insufficientOverhang', '14 in at counter height', buildSingleSectionSpec({ overhangIn: 14 })],
  ['insufficientOverhang', '11 in at bar height', buildSingleSectionSpec({ overhangIn: 11, stepUp: DEFAULT_STEP_UP })],
  ['narrowAisle', 'a 41 in aisle', buildSpec('U', {}, { widthIn: 41 }, {})],
])('reports %s for %s, with a fix that removes it', (code, _description, spec) => {
  expect(findWarning(applyWarningFix(spec, code), code)).toBeUndefined();
});

test.each<[DesignWarningCode, string, DesignSpec]>([
  [
    'missingOutlet',
    'an outlet on another section',
    buildSpec('L', { items: [buildItem('fridge', 4)] }, { items: [buildItem('outlet', 4)] }),
  ],
  ['missingVents', 'a design without gas', buildSpecWithItems(buildItem('sink', 4))],
  [
    'missingAccessDoor',
    'a door and drawer unit under a grill',
    buildSingleSectionSpec(buildGrillSection(30, buildItem('combo', 30))),
  ],
  [
    'missingAccessDoor',
    'a door that is more than half below a grill',
    buildSingleSectionSpec(buildGrillSection(30, buildItem('door', 22))),
  ],
  ['insufficientLanding', 'exactly 12 in and 24 in', buildSingleSectionSpec({ ...buildGrillSection(12), widthIn: 69 })],
  ['insufficientLanding', 'a grill beside a corner unit', buildSpec('L', {}, buildGrillSection(2))],
  ['insufficientLanding', 'a grill beside a level section', buildSpec('straight', {}, buildGrillSection(2))],
  ['fridgeNearHeat', 'exactly 12 in', buildSpecWithItems(buildItem('burner', 2), buildItem('fridge', 27))],
  ['insufficientCutoutSpacing', 'a door under a sink', buildSpecWithItems(buildItem('door', 2), buildItem('sink', 3))],
  ['insufficientHoodClearance', 'an open back', buildSingleSectionSpec({ ...buildGrillSection(30), depthIn: 24 })],
  ['plungeDropMismatch', 'a drop 0.5 in from the cut-out height', buildSingleSectionSpec(buildGrillSection(30))],
  ['insufficientOverhang', '12 in at a height of 42 in', buildSingleSectionSpec({ overhangIn: 12, heightIn: 42 })],
  ['narrowAisle', 'a 42 in aisle', buildSpec('U', {}, { widthIn: 42 }, {})],
])('does not report %s for %s', (code, _description, spec) => {
  expect(findWarning(spec, code)).toBeUndefined();
});

test.each(LAYOUTS)('a new %s design has no warnings', layout => {
  expect(getDesignWarnings(createDesignSpec(layout), STARTER_CATALOG)).toEqual([]);
});

test('a warning points at its item', () => {
  const spec = buildSpec('L', {}, { items: [buildItem('fridge', 4)] });

  expect(findWarning(spec, 'missingOutlet')).toMatchObject({
    message: 'The refrigerator needs power, and this design has no outlet.',
    sectionId: 'section-2',
    itemId: 'fridge',
  });
});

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

  test('are not offered for a grill that sinks enclose', () => {
    const sinks = [buildItem('sink', 10), buildItem('sink', 68, { id: 'right-sink' })];
    const spec = buildSingleSectionSpec(buildGrillSection(30, ...sinks));

    expect(findWarning(spec, 'insufficientLanding')).not.toHaveProperty('suggestedFix');
  });
});

describe('a discontinued product', () => {
  const spec = buildSpecWithItems(buildItem('sink', 20));

  test('leaves the design valid', () => {
    expect(validateDesignSpec(spec, buildCatalogWithDiscontinued('SNK-SUMMERSET-15'))).toEqual([]);
  });

  test.each<[string, DesignCommand]>([
    ['SNK-SUMMERSET-15', { type: 'replaceItem', itemId: 'sink', productSku: 'SNK-COYOTE-16' }],
    ['TOP-GRANITE-BLACK', { type: 'setFinishes', countertopId: 'TOP-GRANITE-IVORY' }],
  ])('%s is reported with the most similar product as its fix', (sku, expectedCommand) => {
    const warning = findWarning(spec, 'discontinuedProduct', buildCatalogWithDiscontinued(sku));

    expect(warning?.suggestedFix?.commands).toEqual([expectedCommand]);
  });
});

test('countDesignWarnings counts the warnings that getDesignWarnings lists', () => {
  const warnings = getDesignWarnings(LARGE_U_SPEC, STARTER_CATALOG);

  expect(warnings).not.toHaveLength(0);
  expect(countDesignWarnings(LARGE_U_SPEC, STARTER_CATALOG)).toBe(warnings.length);
});
