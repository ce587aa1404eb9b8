import type { ItemGeometry, MountType, Point3, StoolPosition } from '@patiowright/core';
import { lruMemoize } from '@reduxjs/toolkit';
import { repeatMesh } from '../mesh/repeat';
import { buildProductMesh } from '../models/productMesh';
import { buildStoolMesh } from '../models/stool';
import { buildBaseMesh, buildCountertopMesh } from './bodyMesh';
import type { BodyShape, KitchenNode } from './types';

const SECTION_ORIGIN: Point3 = { x: 0, y: 0, z: 0 };

/** A dragged item has no cut-out, so it is moved out of the body to stay visible. */
const DRAG_LIFT_BY_MOUNT_TYPE: Record<MountType, { upIn: number; outIn: number }> = {
  slideIn: { upIn: 1, outIn: 2 },
  inset: { upIn: 6, outIn: 0 },
  countertop: { upIn: 1, outIn: 0 },
  underCounter: { upIn: 0, outIn: 2 },
  face: { upIn: 0, outIn: 2 },
  fixture: { upIn: 0, outIn: 2 },
};

/** The displacement of an item while it is dragged, in section coordinates. */
export function getDragLift({ item, product }: ItemGeometry): Pick<Point3, 'y' | 'z'> {
  const { upIn, outIn } = DRAG_LIFT_BY_MOUNT_TYPE[product.mountType];
  return { y: upIn, z: item.sideHint === 'front' ? outIn : -outIn };
}

export function createItemNode({ item, product, mountPoint }: ItemGeometry): KitchenNode {
  return {
    id: `item/${item.id}`,
    geometryKey: `product/${product.sku}`,
    buildGeometry: () => buildProductMesh(product),
    position: mountPoint,
    rotationYRad: item.sideHint === 'front' ? 0 : Math.PI,
  };
}

export function createDraggedItemNode(geometry: ItemGeometry): KitchenNode {
  const { mountPoint } = geometry;
  const lift = getDragLift(geometry);
  return {
    ...createItemNode(geometry),
    position: { ...mountPoint, y: mountPoint.y + lift.y, z: mountPoint.z + lift.z },
  };
}

/** The base and the countertop share no material, so as two nodes they rebuild separately at no cost in draw calls. */
export function createBodyNodes(id: string, shape: BodyShape, trimId: string): KitchenNode[] {
  const { counter, counterCutouts, slabs, ...base } = shape;
  const countertop = { counter, counterCutouts, slabs };
  const placement = { position: SECTION_ORIGIN, rotationYRad: 0 };
  return [
    {
      ...placement,
      id,
      geometryKey: `base/${trimId}/${JSON.stringify(base)}`,
      buildGeometry: () => buildBaseMesh(base, trimId),
    },
    {
      ...placement,
      id: `countertop/${id}`,
      geometryKey: `countertop/${JSON.stringify(countertop)}`,
      buildGeometry: () => buildCountertopMesh(countertop),
    },
  ];
}

/** Each step of a resize changes the spacing of a row, but not its stool. */
const getStoolMesh = lruMemoize(buildStoolMesh);

/** Merges a row of one or more evenly spaced `stools` into one mesh. */
export function createStoolRowNode(id: string, stools: StoolPosition[]): KitchenNode {
  const [firstStool, secondStool = firstStool] = stools;
  const repetition = { count: stools.length, spacingIn: secondStool.x - firstStool.x };
  return {
    id,
    geometryKey: `stools/${firstStool.seatHeightIn}/${repetition.count}/${repetition.spacingIn}`,
    buildGeometry: () => repeatMesh(getStoolMesh(firstStool.seatHeightIn), repetition),
    position: { x: firstStool.x, y: 0, z: firstStool.z },
    rotationYRad: 0,
  };
}
