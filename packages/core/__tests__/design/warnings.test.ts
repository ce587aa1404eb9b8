import { LARGE_U_SPEC } from '../../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  countDesignWarnings,
  createDesignSpec,
  DEFAULT_STEP_UP,
  getDesignWarnings,
  LAYOUTS,
  type DesignSpec,
  type DesignWarningCode,
} from '../../src';
import {
  buildGrillSection,
  buildItem,
  buildPlunge,
  buildSingleSectionSpec,
  buildSpec,
  buildSpecWithItems,
} from '../support/designBuilders';
import { applyWarningFix, findWarning } from '../support/warnings';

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

test('countDesignWarnings counts the warnings that getDesignWarnings lists', () => {
  const warnings = getDesignWarnings(LARGE_U_SPEC, STARTER_CATALOG);

  expect(warnings).not.toHaveLength(0);
  expect(countDesignWarnings(LARGE_U_SPEC, STARTER_CATALOG)).toBe(warnings.length);
});
