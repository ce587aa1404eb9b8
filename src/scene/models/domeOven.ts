import type { PlaceableProduct } from '@patiowright/core';
import { spanDepth, spanWidth } from '../mesh/bounds';
import { addBox } from '../mesh/box';
import type { MeshBuilder } from '../mesh/builder';
import { addContactShadow } from '../mesh/contactShadow';
import { addExtrusion } from '../mesh/extrusion';
import { addCylinder, addLathe, toProfile } from '../mesh/lathe';
import { getEllipsePoint, sampleArc } from '../mesh/profile';
import type { SwatchId } from '../mesh/swatches';
import { addTube } from '../mesh/tube';
import { addVectors, type Vector3 } from '../mesh/vector';
import { createArchBand, createArchOutline, type Arch } from './parts/arch';
import { addFlames } from './parts/flames';
import { addFlue } from './parts/flue';
import { addTopInlay, INLAY_OFFSET_IN } from './parts/inlay';

type OvenStyle = { shellSwatchId: SwatchId; legHeightIn: number; mouthWidthFraction: number; shadowFalloffIn: number };
type Oven = OvenStyle & { radiusIn: number; domeHeightIn: number; centerZ: number; front: number; mouth: Arch };

const WOOD_FIRED_STYLE: OvenStyle = {
  shellSwatchId: 'copper',
  legHeightIn: 0,
  mouthWidthFraction: 0.6,
  shadowFalloffIn: 2,
};
const GAS_FIRED_STYLE: OvenStyle = {
  shellSwatchId: 'blackEnamel',
  legHeightIn: 4.5,
  mouthWidthFraction: 0.74,
  shadowFalloffIn: 10,
};

const SEGMENT_COUNT = 32;
const DOME_ARC = { startDeg: 0, endDeg: 90, segmentCount: 10 };
const BASE = { heightIn: 1.7, rimIn: 0.6 };
const SHADOW = { opacity: 0.7, reachIn: 2 };
const MOUTH = { heightFraction: 0.56, flameHeightFraction: 0.5, sillDepthIn: 0.4 };
const TUNNEL = { innerOffsetIn: 0.4, outerOffsetIn: 1 };
const TUNNEL_LINING = { innerOffsetIn: 0, outerOffsetIn: 0.3 };
const MOUTH_TRIM = { innerOffsetIn: -0.15, outerOffsetIn: 1.25, depthIn: 0.6 };
const LEG = { anglesDeg: [40, 140, 270], radiusIn: 0.45, topRadiusFraction: 0.75 };
const FLUE = { collarHeightIn: 2.5, heightIn: 14, embedIn: 0.8 };
const LOG_RADIUS_IN = 0.55;

/** The ends of each log, relative to the center of the fire. */
const LOG_PATHS: Vector3[][] = [
  [
    [-4.6, 0.6, 0.8],
    [3, 0.7, 1.7],
  ],
  [
    [-1.5, 1.5, 1],
    [4.8, 0.6, 0.8],
  ],
];

function createOven(product: PlaceableProduct, style: OvenStyle, domeTop: number): Oven {
  const hearthY = style.legHeightIn + BASE.heightIn;
  const domeHeightIn = domeTop - hearthY;
  return {
    ...style,
    radiusIn: product.widthIn / 2 - BASE.rimIn,
    domeHeightIn,
    centerZ: (product.widthIn - product.depthIn) / 2,
    front: product.depthIn / 2,
    mouth: {
      bottom: hearthY,
      widthIn: product.widthIn * style.mouthWidthFraction,
      heightIn: domeHeightIn * MOUTH.heightFraction,
    },
  };
}

function addDome(mesh: MeshBuilder, oven: Oven): void {
  const { radiusIn, domeHeightIn, centerZ, legHeightIn } = oven;
  const revolution = { origin: [0, legHeightIn, centerZ], segmentCount: SEGMENT_COUNT } as const;
  const domeCurve = sampleArc({ ...DOME_ARC, center: [0, BASE.heightIn], radiiIn: [radiusIn, domeHeightIn] });
  addCylinder(mesh, 'darkSteel', { ...revolution, radiusIn: radiusIn + BASE.rimIn, heightIn: BASE.heightIn });
  addLathe(mesh, oven.shellSwatchId, { ...revolution, profile: toProfile(domeCurve) });
  addContactShadow(mesh, {
    ...spanWidth(0),
    ...spanDepth(0, centerZ),
    bottom: 0,
    opacity: SHADOW.opacity,
    spreadIn: Math.max(0, radiusIn + SHADOW.reachIn - oven.shadowFalloffIn),
    falloffIn: oven.shadowFalloffIn,
  });
}

/** The dome has no opening, so the fire burns just in front of it, inside the tunnel. */
function getFireCenter({ mouth, centerZ, radiusIn }: Oven): Vector3 {
  return [0, mouth.bottom, centerZ + radiusIn + INLAY_OFFSET_IN];
}

function addTunnel(mesh: MeshBuilder, oven: Oven): void {
  const { mouth, centerZ, front } = oven;
  const trimFront = front - MOUTH.sillDepthIn;
  const trimBack = trimFront - MOUTH_TRIM.depthIn;
  const tunnel = { axis: 'z', startIn: centerZ, endIn: trimBack } as const;
  addExtrusion(mesh, oven.shellSwatchId, { ...tunnel, outline: createArchBand(mouth, TUNNEL) });
  addExtrusion(mesh, 'cavity', { ...tunnel, outline: createArchBand(mouth, TUNNEL_LINING) });
  addExtrusion(mesh, 'steel', {
    axis: 'z',
    startIn: trimBack,
    endIn: trimFront,
    outline: createArchBand(mouth, MOUTH_TRIM),
  });

  const sill = { bottom: oven.legHeightIn, top: mouth.bottom + INLAY_OFFSET_IN, back: centerZ, front };
  addBox(mesh, 'steel', { ...sill, ...spanWidth(mouth.widthIn + 2 * (MOUTH_TRIM.outerOffsetIn + BASE.rimIn)) });
  addTopInlay(mesh, 'firebrick', { ...sill, ...spanWidth(mouth.widthIn), front: trimFront });
}

function addFire(mesh: MeshBuilder, oven: Oven): void {
  const origin = getFireCenter(oven);
  const [, , glowFront] = origin;
  addExtrusion(mesh, 'ovenInterior', {
    axis: 'z',
    startIn: glowFront - INLAY_OFFSET_IN,
    endIn: glowFront,
    outline: createArchOutline(oven.mouth),
  });
  addFlames(mesh, { origin, heightIn: oven.mouth.heightIn * MOUTH.flameHeightFraction });
}

function addLogs(mesh: MeshBuilder, oven: Oven): void {
  const fireCenter = getFireCenter(oven);
  for (const logPath of LOG_PATHS) {
    addTube(mesh, 'bronze', { radiusIn: LOG_RADIUS_IN, path: logPath.map(offset => addVectors(fireCenter, offset)) });
  }
}

function addLegs(mesh: MeshBuilder, { radiusIn, centerZ, legHeightIn }: Oven): void {
  const topRadiusIn = radiusIn * LEG.topRadiusFraction;
  for (const angleDeg of LEG.anglesDeg) {
    const [footX, footZ] = getEllipsePoint({ center: [0, centerZ], radiiIn: [radiusIn, radiusIn] }, angleDeg);
    const [topX, topZ] = getEllipsePoint({ center: [0, centerZ], radiiIn: [topRadiusIn, topRadiusIn] }, angleDeg);
    addTube(mesh, 'steel', {
      radiusIn: LEG.radiusIn,
      path: [
        [footX, 0, footZ],
        [topX, legHeightIn + LEG.radiusIn, topZ],
      ],
    });
  }
}

function addOvenBody(mesh: MeshBuilder, oven: Oven): void {
  addDome(mesh, oven);
  addTunnel(mesh, oven);
  addFire(mesh, oven);
}

function addGasFiredOven(mesh: MeshBuilder, product: PlaceableProduct): void {
  const oven = createOven(product, GAS_FIRED_STYLE, product.heightIn);
  addOvenBody(mesh, oven);
  addLegs(mesh, oven);
}

/** The catalog's heightIn includes the flue collar, but not the pipe above it. */
function addWoodFiredOven(mesh: MeshBuilder, product: PlaceableProduct): void {
  const domeTop = product.heightIn - FLUE.collarHeightIn;
  const oven = createOven(product, WOOD_FIRED_STYLE, domeTop);
  addOvenBody(mesh, oven);
  addLogs(mesh, oven);
  addFlue(mesh, { origin: [0, domeTop - FLUE.embedIn, oven.centerZ], heightIn: FLUE.heightIn });
}

export function addDomeOven(mesh: MeshBuilder, product: PlaceableProduct): void {
  if (product.needsGas) {
    addGasFiredOven(mesh, product);
  } else {
    addWoodFiredOven(mesh, product);
  }
}
