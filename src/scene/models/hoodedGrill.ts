import type { PlaceableProduct } from '@patiowright/core';
import { spanHeight, spanWidth } from '../mesh/bounds';
import type { MeshBuilder } from '../mesh/builder';
import { addCylinder } from '../mesh/lathe';
import { addTube } from '../mesh/tube';
import type { Bounds } from '../mesh/types';
import { FRONT_AXIS, movePoint, RIGHT_AXIS, type Vector3 } from '../mesh/vector';
import { addDrawer } from './parts/cabinetFronts';
import { addChassis, addGasControls } from './parts/chassis';
import { addHood } from './parts/hood';
import { addVentSlots } from './parts/slots';
import { insetFrontArea } from './parts/spacing';

const ASH_DRAWER = { marginIn: 0.8, heightIn: 3.8 };
const DAMPER = { widthIn: 7, heightIn: 2.1, marginIn: 5.5, slotCount: 3 };
const CRANK_HUB = { radiusIn: 0.9, heightIn: 0.6 };
const CRANK_ARM = { radiusIn: 0.24, lengthIn: 3 };
const CRANK_GRIP = { radiusIn: 0.45, heightIn: 2 };

/** The crank raises the charcoal tray. */
function addCrank(mesh: MeshBuilder, origin: Vector3): void {
  const gripOrigin = movePoint(origin, RIGHT_AXIS, CRANK_ARM.lengthIn);
  const armPath = [origin, gripOrigin].map(point => movePoint(point, FRONT_AXIS, CRANK_HUB.heightIn));
  addCylinder(mesh, 'chrome', { ...CRANK_HUB, origin, axis: FRONT_AXIS });
  addTube(mesh, 'matteBlack', { radiusIn: CRANK_ARM.radiusIn, path: armPath });
  addCylinder(mesh, 'matteBlack', { ...CRANK_GRIP, origin: gripOrigin, axis: FRONT_AXIS });
}

function addCharcoalControls(mesh: MeshBuilder, panel: Bounds): void {
  const { front } = panel;
  const area = insetFrontArea(panel, ASH_DRAWER.marginIn);
  const drawerTop = area.bottom + ASH_DRAWER.heightIn;
  const centerY = (drawerTop + area.top) / 2;
  addDrawer(mesh, { ...area, top: drawerTop, front });
  addCrank(mesh, [0, centerY, front]);
  for (const centerX of [panel.left + DAMPER.marginIn, panel.right - DAMPER.marginIn]) {
    const damper = { ...spanWidth(DAMPER.widthIn, centerX), ...spanHeight(DAMPER.heightIn, centerY), front };
    addVentSlots(mesh, damper, DAMPER.slotCount);
  }
}

export function addHoodedGrill(mesh: MeshBuilder, product: PlaceableProduct): void {
  const { deck, panel } = addChassis(mesh, product);
  addHood(mesh, product, deck);
  if (product.needsGas) {
    addGasControls(mesh, product, panel);
  } else {
    addCharcoalControls(mesh, panel);
  }
}
