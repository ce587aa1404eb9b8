import type { Point3 } from '@patiowright/core';
import { createPlacement, movePlacement } from '../../../src/scene/ar/placement';
import type { ArFrame, ArPlacement } from '../../../src/services/ar';
import { buildStraightSpec } from '../../support/designerSpecs';

const SPEC = buildStraightSpec({ depthIn: 30 });
const HALF_DEPTH_METERS = 0.381;

/** The camera looks along +x, so +z is to its right. */
const FRAME: ArFrame = {
  cameraPosition: { x: 0, y: 0, z: 0 },
  cameraDirection: { x: 0.9, y: -0.45, z: 0 },
  groundPosition: { x: 3, y: -1.5, z: 0 },
};
const PLACEMENT: ArPlacement = { position: { x: 3, y: -1.5, z: 0 }, yawDeg: 0 };

function matchPoint({ x, y, z }: Point3) {
  return { x: expect.closeTo(x), y: expect.closeTo(y), z: expect.closeTo(z) };
}

test('the front edge of a placed kitchen is at the aimed point', () => {
  expect(createPlacement(FRAME, SPEC)?.position).toEqual(matchPoint({ x: 3 + HALF_DEPTH_METERS, y: -1.5, z: 0 }));
});

test('a placed kitchen faces the camera', () => {
  expect(createPlacement(FRAME, SPEC)?.yawDeg).toBeCloseTo(-90);
});

test('nothing is placed without ground', () => {
  expect(createPlacement({ ...FRAME, groundPosition: null }, SPEC)).toBeNull();
});

test('a drag to the right slides the kitchen to the camera’s right', () => {
  const { position } = movePlacement(PLACEMENT, FRAME, { x: 100, y: 0 });

  expect(position).toEqual(matchPoint({ ...PLACEMENT.position, z: 0.645 }));
});

test('a drag upward slides the kitchen away and keeps it on the ground', () => {
  const { position } = movePlacement(PLACEMENT, FRAME, { x: 0, y: -100 });

  expect(position).toEqual(matchPoint({ ...PLACEMENT.position, x: 4.442 }));
});
