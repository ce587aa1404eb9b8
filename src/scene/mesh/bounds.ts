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

function measureRange(parts: MeshDescription, axisIndex: number): [number, number] {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (const { positions } of parts) {
    const { length } = positions;
    for (let index = axisIndex; index < length; index += 3) {
      const coordinate = positions[index];
      if (coordinate < minimum) {
        minimum = coordinate;
      }
      if (coordinate > maximum) {
        maximum = coordinate;
      }
    }
  }
  return [minimum, maximum];
}

/** Returns the box around the solid parts of `description`; contact shadows do not count. */
export function measureMeshBounds(description: MeshDescription): Bounds {
  const solidParts = description.filter(part => part.materialId !== 'contactShadow');
  const [left, right] = measureRange(solidParts, 0);
  const [bottom, top] = measureRange(solidParts, 1);
  const [back, front] = measureRange(solidParts, 2);
  return { left, right, bottom, top, back, front };
}
