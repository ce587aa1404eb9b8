import {
  getCornerUnits,
  getSectionItemGeometries,
  getSectionPlacements,
  getStoolPositions,
  toPlanPoint,
  type Catalog,
  type DesignSpec,
  type Section,
} from '@patiowright/core';
import { getCornerShape } from './cornerShape';
import { createBodyNodes, createDraggedItemNode, createItemNode, createStoolRowNode } from './nodes';
import { getSectionShape } from './sectionShape';
import type { KitchenNode } from './types';

type DescriptionContext = { spec: DesignSpec; catalog: Catalog; draggedItemId: string | undefined };

/**
 * Lists the nodes of `spec` in plan coordinates, without building any geometry. The item `draggedItemId` gets no
 * cut-out, so that its section keeps one `geometryKey` throughout a drag.
 */
export function describeKitchen(spec: DesignSpec, catalog: Catalog, draggedItemId?: string): KitchenNode[] {
  return getSectionPlacements(spec).flatMap(placement =>
    describeSection(placement.section, { spec, catalog, draggedItemId }).map(node => ({
      ...node,
      position: toPlanPoint(placement, node.position),
      rotationYRad: node.rotationYRad + placement.rotationYRad,
    })),
  );
}

/** Lists the nodes of `section` and of the corner unit before it, in section coordinates. */
function describeSection(section: Section, { spec, catalog, draggedItemId }: DescriptionContext): KitchenNode[] {
  const { trimId } = spec.finishes;
  const geometries = getSectionItemGeometries(section, spec.fuelType, catalog);
  const mountedGeometries = geometries.filter(({ item }) => item.id !== draggedItemId);
  const draggedGeometries = geometries.filter(({ item }) => item.id === draggedItemId);
  const corners = getCornerUnits(spec).filter(corner => corner.nextSection === section);
  const stools = getStoolPositions(spec, section);
  return [
    ...createBodyNodes(`section/${section.id}`, getSectionShape(spec, section, mountedGeometries), trimId),
    ...corners.flatMap(corner => createBodyNodes(`corner/${section.id}`, getCornerShape(corner), trimId)),
    ...mountedGeometries.map(createItemNode),
    ...draggedGeometries.map(createDraggedItemNode),
    ...(stools.length > 0 ? [createStoolRowNode(`stools/${section.id}`, stools)] : []),
  ];
}
