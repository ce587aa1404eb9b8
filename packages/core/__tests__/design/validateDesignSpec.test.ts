import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  createDesignSpec,
  DEFAULT_FINISHES,
  DEFAULT_STEP_UP,
  LAYOUTS,
  validateDesignSpec,
  type DesignErrorCode,
  type DesignSpec,
} from '../../src';
import { buildItem, buildPlunge, buildSingleSectionSpec, buildSpec } from '../support/designBuilders';

test.each(LAYOUTS)('accepts a new %s design', layout => {
  expect(validateDesignSpec(createDesignSpec(layout), STARTER_CATALOG)).toEqual([]);
});

test.each<[string, DesignErrorCode, DesignSpec]>([
  ['a width over the limit', 'invalidSpec', buildSingleSectionSpec({ widthIn: 241 })],
  ['a fractional offset', 'invalidSpec', buildSingleSectionSpec({ items: [buildItem('sink', 2.5)] })],
  [
    'a control character in an id',
    'invalidSpec',
    buildSingleSectionSpec({ items: [buildItem('sink', 2, { id: '\0' })] }),
  ],
  [
    'a raised bar with a backsplash',
    'invalidSpec',
    buildSingleSectionSpec({ stepUp: DEFAULT_STEP_UP, backsplashIn: 4 }),
  ],
  ['an L of one section', 'invalidLayout', { ...createDesignSpec('straight'), layout: 'L' }],
  ['a straight layout with a corner', 'invalidLayout', { ...createDesignSpec('L'), layout: 'straight' }],
  [
    'an id on two sections',
    'duplicateId',
    buildSpec('L', { items: [buildItem('sink', 2)] }, { items: [buildItem('sink', 2)] }),
  ],
  [
    'an unknown SKU',
    'unknownProduct',
    buildSingleSectionSpec({ items: [buildItem('sink', 2, { productSku: 'SNK-0' })] }),
  ],
  [
    'an unknown color',
    'unknownFinish',
    { ...createDesignSpec('L'), finishes: { ...DEFAULT_FINISHES, colorId: 'teal' } },
  ],
  [
    'a grill partly outside the plunge area',
    'plungeRequired',
    buildSingleSectionSpec({ plunge: buildPlunge(10), items: [buildItem('grill', 11)] }),
  ],
  ['a plunge area past the end', 'outOfBounds', buildSingleSectionSpec({ plunge: buildPlunge(62) })],
])('reports %s as %s', (_description, expectedCode, spec) => {
  expect(validateDesignSpec(spec, STARTER_CATALOG).map(issue => issue.code)).toEqual([expectedCode]);
});

test('reports every misplaced item', () => {
  const spec = buildSpec('L', { items: [buildItem('sink', 0)] }, { items: [buildItem('tallFridge', 2)] });

  expect(validateDesignSpec(spec, STARTER_CATALOG)).toMatchObject([
    { code: 'outOfBounds', sectionId: 'section-1', itemId: 'sink' },
    { code: 'insufficientHeight', sectionId: 'section-2', itemId: 'tallFridge' },
  ]);
});
