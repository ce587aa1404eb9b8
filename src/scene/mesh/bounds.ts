import type { Bounds, MeshDescription } from './types';

export function spanWidth(widthIn: number, centerX = 0): Pick<Bounds, 'left' | 'right'> {
  return { left: centerX - widthIn / 2, right: centerX + widthIn / 2 };
}

export function spanHeight(heightIn: number, centerY: number): Pick<Bounds, 'bottom' | 'top'> {
  return { bottom: centerY - heightIn / 2, top: centerY + heightIn / 2 };
}

export function spanDepth(depthIn: number, centerZ = 0): Pick<Bounds, 'back' | 'front'> {
  return { back: centerZ - depthIn / 2, front: centerZ + depthIn / 2 };
}

/** Returns the box around the solid parts of `description`; contact shadows do not count. */
export function measureMeshBounds(description: MeshDescription): Bounds {
  const minimum = [Infinity, Infinity, Infinity];
  const maximum = [-Infinity, -Infinity, -Infinity];
  for (const { positions } of description.filter(part => part.materialId !== 'contactShadow')) {
    for (let index = 0; index < positions.length; index++) {
      const axis = index % 3;
      const coordinate = positions[index];
      if (coordinate < minimum[axis]) {
        minimum[axis] = coordinate;
      }
      if (coordinate > maximum[axis]) {
        maximum[axis] = coordinate;
      }
    }
  }
  const [left, bottom, back] = minimum;
  const [right, top, front] = maximum;
  return { left, right, bottom, top, back, front };
}
