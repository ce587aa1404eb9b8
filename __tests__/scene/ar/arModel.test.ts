import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { buildArModel } from '../../../src/scene/ar/arModel';
import { describeKitchen } from '../../../src/scene/kitchen/describeKitchen';
import { buildStraightSpec } from '../../support/designerSpecs';

const AXIS_INDEXES = { x: 0, y: 1 };

/** The extent of the walls of a 96 in section. Its countertop projects past them. */
function measureWalls(axis: keyof typeof AXIS_INDEXES) {
  const [{ position, parts }] = buildArModel(buildStraightSpec({ widthIn: 96 }), STARTER_CATALOG);
  const vertices = parts.filter(part => part.materialId === 'siding').flatMap(part => part.vertices);
  const coordinates = vertices.map(vertex => position[AXIS_INDEXES[axis]] + vertex[AXIS_INDEXES[axis]]);
  return { min: Math.min(...coordinates), max: Math.max(...coordinates) };
}

test('a 96 in section measures 2.4384 m', () => {
  const { min, max } = measureWalls('x');

  expect(max - min).toBeCloseTo(2.4384, 6);
});

test('a section stands on y = 0', () => {
  expect(measureWalls('y').min).toBe(0);
});

test('the origin is at the center, so that the kitchen rotates around it', () => {
  const { min, max } = measureWalls('x');

  expect(min).toBeCloseTo(-max, 6);
});

test('the sections of an L meet at a right angle', () => {
  const [left, right] = buildArModel(FURNISHED_L_SPEC, STARTER_CATALOG).filter(node => node.id.startsWith('section/'));

  expect(left.yawDeg - right.yawDeg).toBeCloseTo(90);
});

test('it has the same triangles as the 3D view', () => {
  const viewParts = describeKitchen(FURNISHED_L_SPEC, STARTER_CATALOG).flatMap(node => node.buildGeometry());

  const arParts = buildArModel(FURNISHED_L_SPEC, STARTER_CATALOG).flatMap(node => node.parts);

  expect(arParts.map(part => part.indices.join())).toEqual(viewParts.map(part => part.indices.join()));
});
