import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  createDesignSpec,
  DEFAULT_STEP_UP,
  getBackGeometry,
  getBackLengthIn,
  getCornerUnits,
  getItemPlanOutlines,
  getOverallLengthIn,
  getOverallSize,
  getPlanOutlines,
  getSeatCount,
  getSectionPlacements,
  getStoolPositions,
  getWidthForOverallLengthIn,
  toPlanPoint,
  toSectionPoint,
  type DesignSpec,
  type OverallSize,
} from '../../src';
import { buildItem, buildSingleSectionSpec, buildSpec } from '../support/designBuilders';

const BAR_SECTION = { stepUp: DEFAULT_STEP_UP, overhangIn: 12 };

describe('placement', () => {
  const spec = buildSpec('U', { widthIn: 60 }, { widthIn: 80, depthIn: 24 }, { widthIn: 40 });

  test('the arms of a U extend toward the cook, with a corner unit behind each', () => {
    expect(getPlanOutlines(spec)).toMatchObject([
      { kind: 'section', minX: -30, maxX: 0, minZ: 0, maxZ: 60 },
      { kind: 'section', minX: 0, maxX: 80, minZ: -24, maxZ: 0 },
      { kind: 'corner', minX: -30, maxX: 0, minZ: -24, maxZ: 0 },
      { kind: 'section', minX: 80, maxX: 110, minZ: 0, maxZ: 40 },
      { kind: 'corner', minX: 80, maxX: 110, minZ: -24, maxZ: 0 },
    ]);
  });

  test.each(getSectionPlacements(spec))('toSectionPoint inverts toPlanPoint on $section.id', placement => {
    const point = { x: 12, y: 36, z: -5 };

    expect(toSectionPoint(placement, toPlanPoint(placement, point))).toEqual(point);
  });

  test('the plan shows only top-mounted items', () => {
    const furnishedSpec = buildSingleSectionSpec({ items: [buildItem('sink', 10), buildItem('door', 10)] });

    expect(getItemPlanOutlines(furnishedSpec, STARTER_CATALOG)).toMatchObject([
      { item: { id: 'sink' }, minX: 10, maxX: 25 },
    ]);
  });
});

describe('corner units', () => {
  test('a corner unit is as large as the two depths and as high as the lower section', () => {
    const spec = buildSpec('L', { depthIn: 26, heightIn: 40 }, { depthIn: 34, heightIn: 32 });

    expect(getCornerUnits(spec)).toMatchObject([{ box: { minX: -26, maxX: 0, maxY: 32, minZ: -34, maxZ: 0 } }]);
  });

  test('sections in one line have none', () => {
    expect(getCornerUnits(buildSpec('straight', {}, {}))).toEqual([]);
  });
});

describe('overall size', () => {
  test.each<[string, DesignSpec, OverallSize]>([
    ['a default L', createDesignSpec('L'), { widthIn: 126, depthIn: 126 }],
    ['a default U', createDesignSpec('U'), { widthIn: 156, depthIn: 126 }],
    ['an L with a bar', buildSpec('L', BAR_SECTION, { widthIn: 84 }), { widthIn: 132, depthIn: 126 }],
    ['two sections in line', buildSpec('straight', {}, { overhangIn: 15 }), { widthIn: 192, depthIn: 45 }],
  ])('of %s includes corner units, bars and overhangs', (_description, spec, expectedSize) => {
    expect(getOverallSize(spec)).toEqual(expectedSize);
  });

  test("the overall length along a section includes its neighbor's bar and overhang", () => {
    const spec = buildSpec('L', BAR_SECTION, {});

    expect(spec.sections.map(section => getOverallLengthIn(spec, section))).toEqual([126, 144]);
  });

  test.each([
    ['U', 102],
    ['straight', 36],
  ] as const)(
    'a typed overall length gives the width of the middle section of a %s design',
    (layout, expectedWidthIn) => {
      const spec = buildSpec(layout, BAR_SECTION, {}, { widthIn: 48 });

      expect(getWidthForOverallLengthIn(spec, spec.sections[1], 180)).toBe(expectedWidthIn);
    },
  );
});

describe('the back of a section', () => {
  test('continues along each adjoining corner unit', () => {
    const spec = createDesignSpec('U');

    expect(spec.sections.map(section => getBackLengthIn(spec, section))).toEqual([126, 156, 126]);
  });

  test('has its overhang at the bar top when there is a raised bar', () => {
    const spec = buildSpec('L', BAR_SECTION, {});

    expect(getBackGeometry(spec, spec.sections[0])).toMatchObject({
      barBox: { minX: 0, maxX: 126, minY: 0, maxY: 42, minZ: -36, maxZ: -30 },
      overhangBoxes: [{ minX: 0, maxX: 126, minY: 40.5, maxY: 42, minZ: -48, maxZ: -36 }],
    });
  });

  test('has a backsplash that steps down onto a lower corner unit', () => {
    const spec = buildSpec('L', { heightIn: 32 }, { backsplashIn: 4 });

    expect(getBackGeometry(spec, spec.sections[1]).backsplashBoxes).toMatchObject([
      { minX: 0, maxX: 96, minY: 36, maxY: 40 },
      { minX: -30, maxX: 0, minY: 32, maxY: 36 },
    ]);
  });
});

describe('seating', () => {
  test.each([
    [9, 0],
    [10, 5],
  ])('an overhang of %i in along 126 in seats %i', (overhangIn, expectedSeatCount) => {
    const spec = buildSpec('L', { overhangIn }, {});

    expect(getSeatCount(spec, spec.sections[0])).toBe(expectedSeatCount);
  });

  test('stools are spaced evenly along the back', () => {
    const spec = buildSingleSectionSpec({ ...BAR_SECTION, widthIn: 60 });

    expect(getStoolPositions(spec, spec.sections[0]).map(stool => stool.x)).toEqual([15, 45]);
  });
});
