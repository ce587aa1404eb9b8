import { ViroGeometry, ViroMaterials, ViroNode } from '@reactvision/react-viro';
import { memo, useEffect, useMemo, useState } from 'react';
import { buildArModel, type ArMeshPart } from '../../../scene/ar/arModel';
import type { ArViewProps } from '../../ar';
import { buildViroMaterials } from './viroMaterials';

function ViroMeshPart({ part }: { part: ArMeshPart }) {
  // The type asks for triples, but Viro makes a submesh, and so a draw call, of each inner array.
  const submeshes = [part.indices] as [number, number, number][];
  return (
    <ViroGeometry
      vertices={part.vertices}
      normals={part.normals}
      texcoords={part.uvs}
      triangleIndices={submeshes}
      materials={part.materialId}
      // A shadow writes no depth, so it must be drawn after the surface that it darkens.
      renderingOrder={part.materialId === 'contactShadow' ? 1 : 0}
    />
  );
}

/** Memoized, so that moving the kitchen does not compare its vertices again. */
export const ViroKitchen = memo(function ViroKitchenMeshes({ spec, catalog }: Pick<ArViewProps, 'spec' | 'catalog'>) {
  const nodes = useMemo(() => buildArModel(spec, catalog), [spec, catalog]);
  // Viro looks a material up by name when a geometry mounts, so the materials must be registered first.
  const [hasMaterials, setHasMaterials] = useState(false);

  useEffect(() => {
    ViroMaterials.createMaterials(buildViroMaterials(spec.finishes, catalog));
    setHasMaterials(true);
  }, [spec.finishes, catalog]);

  if (!hasMaterials) {
    return null;
  }
  return nodes.map(node => (
    <ViroNode key={node.id} position={node.position} rotation={[0, node.yawDeg, 0]}>
      {node.parts.map(part => (
        <ViroMeshPart key={part.materialId} part={part} />
      ))}
    </ViroNode>
  ));
});
