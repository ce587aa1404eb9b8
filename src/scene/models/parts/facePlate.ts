import type { PlaceableProduct } from '@patiowright/core';
import { spanWidth } from '../../mesh/bounds';
import { addBox } from '../../mesh/box';
import type { MeshBuilder } from '../../mesh/builder';
import type { Bounds } from '../../mesh/types';

const THICKNESS_IN = 0.35;

/** Adds a steel plate of the product's width and height on the siding. */
export function addFacePlate(mesh: MeshBuilder, { widthIn, heightIn }: PlaceableProduct): Bounds {
  const plate = { ...spanWidth(widthIn), bottom: 0, top: heightIn, back: 0, front: THICKNESS_IN };
  addBox(mesh, 'steel', plate);
  return plate;
}
