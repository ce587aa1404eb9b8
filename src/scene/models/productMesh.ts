import type { ModelType, PlaceableProduct } from '@patiowright/core';
import { buildMesh, type MeshBuilder } from '../mesh/builder';
import type { MeshDescription } from '../mesh/types';
import { addBoxOven } from './boxOven';
import { addDomeOven } from './domeOven';
import { addFridge } from './fridge';
import { addGriddle } from './griddle';
import { addHoodedGrill } from './hoodedGrill';
import { addKamado } from './kamado';
import { addOutlet } from './outlet';
import { addPelletSmoker } from './pelletSmoker';
import { addElectricShutoff, addGasShutoff } from './shutoffs';
import { addSideBurner } from './sideBurner';
import { addApronSink, addDropInSink } from './sinks';
import { addDoorDrawerCombo, addDoubleDoor, addDrawerStack, addPullOut, addSingleDoor } from './storage';
import { addVent } from './vent';

const MODEL_BUILDERS: Record<ModelType, (mesh: MeshBuilder, product: PlaceableProduct) => void> = {
  hoodedGrill: addHoodedGrill,
  griddle: addGriddle,
  pelletSmoker: addPelletSmoker,
  kamado: addKamado,
  boxOven: addBoxOven,
  domeOven: addDomeOven,
  sideBurner: addSideBurner,
  dropInSink: addDropInSink,
  apronSink: addApronSink,
  fridge: addFridge,
  singleDoor: addSingleDoor,
  doubleDoor: addDoubleDoor,
  drawerStack: addDrawerStack,
  doorDrawerCombo: addDoorDrawerCombo,
  pullOut: addPullOut,
  outlet: addOutlet,
  gasShutoff: addGasShutoff,
  electricShutoff: addElectricShutoff,
  vent: addVent,
};

/**
 * Builds `product` facing +z and centered on x = 0. For the mount types inset and countertop, the origin is
 * the center of the footprint on the counter surface; for the others it is the bottom edge in the siding plane.
 */
export function buildProductMesh(product: PlaceableProduct): MeshDescription {
  return buildMesh(mesh => MODEL_BUILDERS[product.modelType](mesh, product));
}
