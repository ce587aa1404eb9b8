import { DEFAULT_STEP_UP, getCornerUnits, getSectionItemGeometries, type DesignSpec } from '@patiowright/core';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { getCornerShape } from '../../../src/scene/kitchen/cornerShape';
import { getSectionShape } from '../../../src/scene/kitchen/sectionShape';
import { NOSING_IN } from '../../../src/scene/kitchen/slabBounds';
import type { BodyShape } from '../../../src/scene/kitchen/types';
import { buildSceneSpec } from '../../support/scene';

function listSectionShapes(spec: DesignSpec): BodyShape[] {
  return spec.sections.map(section =>
    getSectionShape(spec, section, getSectionItemGeometries(section, spec.fuelType, STARTER_CATALOG)),
  );
}

describe('cut-outs', () => {
  test('a sink opens the counter and not the walls', () => {
    const [shape] = listSectionShapes(
      buildSceneSpec('island', [{ items: [{ productSku: 'SNK-SUMMERSET-15', offsetIn: 10 }] }]),
    );

    expect(shape).toMatchObject({ counterCutouts: [{ top: 36 }], wallCutouts: [] });
  });

  test('a door on the back opens the outer face of a raised bar', () => {
    const door = { productSku: 'DOR-BLAZE-SINGLE-18', offsetIn: 10, sideHint: 'back' } as const;

    const [shape] = listSectionShapes(buildSceneSpec('island', [{ stepUp: DEFAULT_STEP_UP, items: [door] }]));

    expect(shape).toMatchObject({ counterCutouts: [], wallCutouts: [{ back: -36 }] });
  });

  test.each(['front', 'back'] as const)('a side burner on the %s opens that edge of the counter', sideHint => {
    const burner = { productSku: 'BRN-BLAZE-DOUBLE', offsetIn: 10, sideHint };

    const [shape] = listSectionShapes(buildSceneSpec('island', [{ overhangIn: 6, items: [burner] }]));

    expect(shape.counterCutouts[0][sideHint]).toBe(shape.counter[sideHint]);
  });

  test('a plunge area has a shelf over the whole depth', () => {
    const [shape] = listSectionShapes(buildSceneSpec('island', [{ plunge: { startIn: 10, widthIn: 33, dropIn: 9 } }]));

    expect(shape.slabs).toMatchObject([
      { left: 10, right: 43, top: 27, back: shape.counter.back, front: shape.counter.front },
    ]);
  });

  test('a plunge area leaves the wall under a backsplash', () => {
    const [shape] = listSectionShapes(
      buildSceneSpec('island', [{ backsplashIn: 4, plunge: { startIn: 10, widthIn: 33, dropIn: 9 } }]),
    );

    expect(shape.wallCutouts).toMatchObject([{ back: -29 }]);
  });
});

describe('along a corner unit', () => {
  test('a raised bar continues', () => {
    const [shape] = listSectionShapes(buildSceneSpec('L', [{ stepUp: DEFAULT_STEP_UP }, {}]));

    expect(shape.walls).toMatchObject([{ right: 96 }, { right: 126 }]);
  });

  test('a backsplash continues', () => {
    const [shape] = listSectionShapes(buildSceneSpec('L', [{ backsplashIn: 4 }, {}]));

    expect(shape.slabs).toMatchObject([{ right: 126 + NOSING_IN, top: 40 }]);
  });

  test('an overhang continues, notched around the corner unit', () => {
    const [shape] = listSectionShapes(buildSceneSpec('L', [{ overhangIn: 12 }, {}]));

    expect(shape).toMatchObject({
      counter: { right: 126 + NOSING_IN, back: -42 },
      counterCutouts: [{ left: 96, back: -30 }],
    });
  });

  test('two raised bars are joined', () => {
    const [corner] = getCornerUnits(buildSceneSpec('L', [{ stepUp: DEFAULT_STEP_UP }, { stepUp: DEFAULT_STEP_UP }]));

    expect(getCornerShape(corner).walls[1]).toMatchObject({ left: -36, right: -30, back: -36, front: -30 });
  });

  test('two overhangs are joined', () => {
    const [corner] = getCornerUnits(buildSceneSpec('L', [{ overhangIn: 12 }, { overhangIn: 15 }]));

    expect(getCornerShape(corner).slabs).toMatchObject([{ left: -42, right: -30, back: -45, front: -30, top: 36 }]);
  });
});

test('the counters of level sections meet without overlapping', () => {
  const [left, right] = listSectionShapes(buildSceneSpec('straight', [{}, {}]));

  expect(left.counter.right - right.counter.left).toBe(96);
});

test.each([
  { layout: 'island', sections: [{}], pricedCount: 4 },
  { layout: 'straight', sections: [{}, {}], pricedCount: 4 },
  { layout: 'L', sections: [{}, {}], pricedCount: 5 },
  { layout: 'U', sections: [{}, {}, {}], pricedCount: 6 },
] as const)(
  'the $layout layout has the $pricedCount trimmed corners that are priced',
  ({ layout, sections, pricedCount }) => {
    const spec = buildSceneSpec(layout, [...sections]);

    const shapes = [...listSectionShapes(spec), ...getCornerUnits(spec).map(getCornerShape)];

    expect(shapes.flatMap(shape => shape.outsideEdges)).toHaveLength(pricedCount);
  },
);
