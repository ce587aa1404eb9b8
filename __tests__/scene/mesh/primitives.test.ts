import { measureMeshBounds } from '../../../src/scene/mesh/bounds';
import { addBox } from '../../../src/scene/mesh/box';
import { buildMesh } from '../../../src/scene/mesh/builder';
import { addContactShadow } from '../../../src/scene/mesh/contactShadow';
import { addCylinder } from '../../../src/scene/mesh/lathe';
import { repeatMesh } from '../../../src/scene/mesh/repeat';
import { addSlab } from '../../../src/scene/mesh/slab';
import type { Bounds } from '../../../src/scene/mesh/types';
import { FRONT_AXIS, UP_AXIS } from '../../../src/scene/mesh/vector';
import { addWalls } from '../../../src/scene/mesh/wall';
import { listMeshDefects, measureFacingAreaSqIn } from '../../support/meshAnalysis';

const BODY: Bounds = { left: 0, right: 96, bottom: 0, top: 34, back: -30, front: 0 };
const COUNTER: Bounds = { ...BODY, bottom: 34, top: 36 };

describe('addBox', () => {
  test('fills its bounds', () => {
    const description = buildMesh(mesh => addBox(mesh, 'steel', BODY));

    expect(measureMeshBounds(description)).toEqual(BODY);
  });

  test('stays valid when bevelIn exceeds its thickness', () => {
    const description = buildMesh(mesh => addBox(mesh, 'steel', { ...COUNTER, bevelIn: 5 }));

    expect(listMeshDefects(description)).toEqual([]);
  });
});

test('addCylinder extends from its origin along its axis', () => {
  const description = buildMesh(mesh =>
    addCylinder(mesh, 'steel', { origin: [10, 20, 1], axis: FRONT_AXIS, radiusIn: 2, heightIn: 5 }),
  );

  expect(measureMeshBounds(description)).toEqual({ left: 8, right: 12, bottom: 18, top: 22, back: 1, front: 6 });
});

test('buildMesh puts all swatches into one part', () => {
  const description = buildMesh(mesh => {
    addBox(mesh, 'steel', BODY);
    addBox(mesh, 'teak', COUNTER);
  });

  expect(description.map(part => part.materialId)).toEqual(['hardware']);
});

describe('addWalls', () => {
  test('removes the siding inside a cut-out', () => {
    const cutout = { ...BODY, left: 10, right: 30, bottom: 3, top: 13 };

    const description = buildMesh(mesh => addWalls(mesh, [BODY], [cutout]));

    expect(measureFacingAreaSqIn(description, 'siding', FRONT_AXIS)).toBe(96 * 34 - 20 * 10);
  });

  test('covers solids that stand in a row with one face per side', () => {
    const halves = [
      { ...BODY, right: 48 },
      { ...BODY, left: 48 },
    ];

    const description = buildMesh(mesh => addWalls(mesh, halves));

    expect(description).toEqual(buildMesh(mesh => addWalls(mesh, [BODY])));
  });

  test('adds no siding between solids that touch', () => {
    const barWall = { ...BODY, top: 40, back: -36, front: -30 };

    const description = buildMesh(mesh => addWalls(mesh, [BODY, barWall]));

    expect(measureFacingAreaSqIn(description, 'siding', FRONT_AXIS)).toBe(96 * 40);
  });
});

describe('addSlab', () => {
  const measureTopAreaSqIn = (cutouts: Bounds[]) =>
    measureFacingAreaSqIn(
      buildMesh(mesh => addSlab(mesh, COUNTER, cutouts)),
      'countertop',
      UP_AXIS,
    );

  test('has a hole where a cut-out reaches its top', () => {
    const leftHalf = { ...COUNTER, right: 48 };

    expect(measureTopAreaSqIn([leftHalf]) / measureTopAreaSqIn([])).toBeCloseTo(0.5);
  });

  test('keeps its top above a cut-out that ends inside it', () => {
    const lowerLeftHalf = { ...COUNTER, right: 48, top: 35 };

    expect(measureTopAreaSqIn([lowerLeftHalf])).toBeCloseTo(measureTopAreaSqIn([]));
  });
});

describe('addContactShadow', () => {
  const shadow = { ...BODY, opacity: 0.5, falloffIn: 26 };

  test('faces upward around a footprint with square corners', () => {
    const description = buildMesh(mesh => addContactShadow(mesh, shadow));

    expect(listMeshDefects(description)).toEqual([]);
  });

  test('does not enlarge the measured bounds', () => {
    const description = buildMesh(mesh => {
      addBox(mesh, 'steel', BODY);
      addContactShadow(mesh, shadow);
    });

    expect(measureMeshBounds(description)).toEqual(BODY);
  });
});

test('repeatMesh spaces its copies along x', () => {
  const box = buildMesh(mesh => addBox(mesh, 'steel', BODY));

  const row = repeatMesh(box, { count: 3, spacingIn: 100 });

  expect(measureMeshBounds(row)).toEqual({ ...BODY, right: 296 });
});
