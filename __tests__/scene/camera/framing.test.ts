import { getSectionPlacements } from '@patiowright/core';
import { FURNISHED_L_SPEC, LARGE_U_SPEC } from '../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { frameBoxes, getViewport } from '../../../src/scene/camera/framing';
import { projectPoint } from '../../../src/scene/camera/projection';
import { FRONT_ANGLES, getDefaultAngles, getSideAngles, TOP_ANGLES } from '../../../src/scene/camera/viewAngles';
import { getFacingSide } from '../../../src/scene/interaction/rays';
import { listBoxCorners, listSilhouetteBoxes } from '../../../src/scene/kitchen/boxes';
import { buildSceneSpec, buildViewContext } from '../../support/scene';

const PHONE_SIZE = { width: 390, height: 844 };

describe.each([
  { name: 'a 2 ft island', spec: buildSceneSpec('island', [{ widthIn: 24 }]) },
  { name: 'a furnished L', spec: FURNISHED_L_SPEC },
  { name: 'a 20 ft U', spec: LARGE_U_SPEC },
])('$name', ({ spec }) => {
  test.each([
    { view: 'default', angles: getDefaultAngles(spec) },
    { view: 'front', angles: FRONT_ANGLES },
    { view: 'top', angles: TOP_ANGLES },
  ])('fills the requested fraction of the uncovered area in the $view view', ({ angles }) => {
    const viewport = getViewport(PHONE_SIZE, { top: 100, bottom: 444 });
    const boxes = listSilhouetteBoxes(spec, STARTER_CATALOG);

    const pose = frameBoxes(boxes, { viewport, angles, fillFraction: 0.9 });

    const corners = boxes.flatMap(listBoxCorners).map(corner => projectPoint(pose, corner));
    const fractionsFromCenter = corners.flatMap(corner => [
      Math.abs(corner.x - 195) / 195,
      Math.abs(corner.y - 250) / 150,
    ]);
    expect(Math.max(...fractionsFromCenter)).toBeCloseTo(0.9);
  });
});

test('the viewport keeps a positive height when the insets cover the whole view', () => {
  expect(getViewport(PHONE_SIZE, { top: 100, bottom: 800 }).height).toBeGreaterThan(0);
});

test('a side in clear view needs no turn', () => {
  const [, rightArm] = getSectionPlacements(FURNISHED_L_SPEC);

  expect(getSideAngles(rightArm, 'front', getDefaultAngles(FURNISHED_L_SPEC))).toBeNull();
});

test.each(['front', 'back'] as const)('the camera can turn to the %s of each section of a U', side => {
  const facingSides = getSectionPlacements(LARGE_U_SPEC).map(placement => {
    const angles = getSideAngles(placement, side, TOP_ANGLES);
    return angles && getFacingSide(buildViewContext(LARGE_U_SPEC, angles).pose, placement);
  });

  expect(facingSides).toEqual([side, side, side]);
});
