import { measureMeshBounds } from '../../../src/scene/mesh/bounds';
import { buildStoolMesh } from '../../../src/scene/models/stool';
import { listMeshDefects } from '../../support/meshAnalysis';

test('a stool has a valid mesh', () => {
  expect(listMeshDefects(buildStoolMesh(30))).toEqual([]);
});

test('the height of a stool follows seatHeightIn', () => {
  const counterStool = measureMeshBounds(buildStoolMesh(24));
  const barStool = measureMeshBounds(buildStoolMesh(30));

  expect(barStool.top - counterStool.top).toBeCloseTo(6);
});
