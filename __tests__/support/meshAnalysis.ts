import type { MaterialId, MeshDescription, MeshPart } from '../../src/scene/mesh/types';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  subtractVectors,
  type Vector3,
} from '../../src/scene/mesh/vector';

const TOLERANCE = 1e-4;

type Triangle = { areaSqIn: number; isInverted: boolean; normal: Vector3 };

function readVector(values: Float32Array, vertexIndex: number): Vector3 {
  return [values[vertexIndex * 3], values[vertexIndex * 3 + 1], values[vertexIndex * 3 + 2]];
}

function listTriangles({ positions, normals, indices }: MeshPart): Triangle[] {
  return Array.from({ length: indices.length / 3 }, (_, triangleIndex) => {
    const corners = Array.from(indices.subarray(triangleIndex * 3, triangleIndex * 3 + 3));
    const [first, second, third] = corners.map(index => readVector(positions, index));
    const windingNormal = computeCrossProduct(subtractVectors(second, first), subtractVectors(third, first));
    const normal = corners.map(index => readVector(normals, index)).reduce(addVectors);
    return {
      areaSqIn: computeLength(windingNormal) / 2,
      isInverted: computeDotProduct(windingNormal, normal) < -TOLERANCE,
      normal,
    };
  });
}

function listPartDefects(part: MeshPart): string[] {
  const { positions, normals, uvs, indices } = part;
  const defects = {
    'no triangles': indices.length === 0,
    'non-finite value': [positions, normals, uvs].some(values => !values.every(Number.isFinite)),
    'index out of range': indices.some(index => index >= positions.length / 3),
    'non-unit normal': indices.some(index => Math.abs(computeLength(readVector(normals, index)) - 1) > TOLERANCE),
    'triangle wound against its normals': listTriangles(part).some(triangle => triangle.isInverted),
  };
  return Object.entries(defects).flatMap(([defect, isPresent]) => (isPresent ? `${part.materialId}: ${defect}` : []));
}

export function listMeshDefects(description: MeshDescription): string[] {
  return description.flatMap(listPartDefects);
}

export function countTriangles(description: MeshDescription): number {
  return description.reduce((sum, part) => sum + part.indices.length / 3, 0);
}

/** Sums the area of the triangles of `materialId` whose normals equal the unit vector `direction`. */
export function measureFacingAreaSqIn(
  description: MeshDescription,
  materialId: MaterialId,
  direction: Vector3,
): number {
  return description
    .filter(part => part.materialId === materialId)
    .flatMap(listTriangles)
    .filter(({ normal }) => computeDotProduct(normal, direction) > computeLength(normal) - TOLERANCE)
    .reduce((sum, triangle) => sum + triangle.areaSqIn, 0);
}
