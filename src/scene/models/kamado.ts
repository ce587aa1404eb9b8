import { getCutoutSize, toRadians, type PlaceableProduct } from '@patiowright/core';
import { spanDepth, spanHeight, spanWidth } from '../mesh/bounds';
import { addBox } from '../mesh/box';
import type { MeshBuilder } from '../mesh/builder';
import { addCylinder, addLathe, toProfile } from '../mesh/lathe';
import { getEllipsePoint, sampleArc, type Ellipse } from '../mesh/profile';
import type { SwatchId } from '../mesh/swatches';
import { addTube } from '../mesh/tube';
import { getBrandStyle } from './brandStyles';
import { addVentSlots } from './parts/slots';
import { insetFrontArea } from './parts/spacing';
import { addThermometer } from './parts/thermometer';

/** The bowl and lid curves are in [radius, y] coordinates, and meet at `seamY`. */
type Shell = { radiusIn: number; seamY: number; centerZ: number; bowlCurve: Ellipse; lidCurve: Ellipse };

const SEGMENT_COUNT = 32;
const SEAM_HEIGHT_FRACTION = 0.56;
const BOWL_ARC = { startDeg: -56, endDeg: 0, segmentCount: 7 };
const LID_ARC = { startDeg: 0, endDeg: 80, segmentCount: 8 };
const FOOT = { radiusFraction: 0.62, heightIn: 1.1 };
const BAND = { heightIn: 2.4, projectionIn: 0.15 };
const GASKET = { heightIn: 0.4, projectionIn: 0.25 };
const CHIMNEY = { radiusIn: 2.7, heightIn: 2.4, riseAboveLidIn: 2.2 };
const CHIMNEY_CAP = { radiusIn: 3.1, heightIn: 0.6 };
const HINGE = { widthIn: 6, heightIn: 4, depthIn: 3 };
const HANDLE = { widthIn: 10, thicknessIn: 1.2, bevelIn: 0.4, riseIn: 1, standoffIn: 2.2 };
const HANDLE_ARM = { offsetIn: 4, radiusIn: 0.3, lengthIn: 3.4 };
const DRAFT_DOOR = { widthIn: 5, heightIn: 3, projectionIn: 1, curveAngleDeg: -48, frameIn: 0.5, slotCount: 3 };
const THERMOMETER = { curveAngleDeg: 30, pitchDeg: 28 };

function createShell(product: PlaceableProduct): Shell {
  const radiusIn = product.widthIn / 2 - GASKET.projectionIn;
  const seamY = product.heightIn * SEAM_HEIGHT_FRACTION;
  const bowlVerticalRadiusIn = (FOOT.heightIn - seamY) / Math.sin(toRadians(BOWL_ARC.startDeg));
  return {
    radiusIn,
    seamY,
    centerZ: -getCutoutSize(product).depthIn / 2,
    bowlCurve: { center: [0, seamY], radiiIn: [radiusIn, bowlVerticalRadiusIn] },
    lidCurve: { center: [0, seamY], radiiIn: [radiusIn, product.heightIn - seamY - CHIMNEY.riseAboveLidIn] },
  };
}

function addCeramicBody(mesh: MeshBuilder, shell: Shell, swatchId: SwatchId): void {
  const revolution = { origin: [0, 0, shell.centerZ], segmentCount: SEGMENT_COUNT } as const;
  addCylinder(mesh, 'matteBlack', {
    ...revolution,
    radiusIn: shell.radiusIn * FOOT.radiusFraction,
    heightIn: FOOT.heightIn,
  });
  addLathe(mesh, swatchId, { ...revolution, profile: toProfile(sampleArc({ ...shell.bowlCurve, ...BOWL_ARC })) });
  addLathe(mesh, swatchId, { ...revolution, profile: toProfile(sampleArc({ ...shell.lidCurve, ...LID_ARC })) });
}

function addSeam(mesh: MeshBuilder, { radiusIn, seamY, centerZ }: Shell): void {
  const createRing = ({ heightIn, projectionIn }: typeof BAND) =>
    ({
      origin: [0, seamY - heightIn / 2, centerZ],
      radiusIn: radiusIn + projectionIn,
      heightIn,
      segmentCount: SEGMENT_COUNT,
    }) as const;
  addCylinder(mesh, 'darkSteel', createRing(BAND));
  addCylinder(mesh, 'cavity', createRing(GASKET));
  addBox(mesh, 'matteBlack', {
    ...spanWidth(HINGE.widthIn),
    ...spanHeight(HINGE.heightIn, seamY),
    ...spanDepth(HINGE.depthIn, centerZ - radiusIn),
  });
}

function addChimney(mesh: MeshBuilder, { centerZ }: Shell, top: number): void {
  const capBottom = top - CHIMNEY_CAP.heightIn;
  addCylinder(mesh, 'castIron', { ...CHIMNEY, origin: [0, capBottom - CHIMNEY.heightIn, centerZ] });
  addCylinder(mesh, 'castIron', { ...CHIMNEY_CAP, origin: [0, capBottom, centerZ] });
}

function addHandle(mesh: MeshBuilder, { radiusIn, seamY, centerZ }: Shell): void {
  const handleY = seamY + HANDLE.riseIn;
  const handleZ = centerZ + radiusIn + HANDLE.standoffIn;
  for (const armX of [-HANDLE_ARM.offsetIn, HANDLE_ARM.offsetIn]) {
    addTube(mesh, 'darkSteel', {
      radiusIn: HANDLE_ARM.radiusIn,
      path: [
        [armX, handleY, handleZ - HANDLE_ARM.lengthIn],
        [armX, handleY, handleZ],
      ],
    });
  }
  addBox(mesh, 'teak', {
    ...spanWidth(HANDLE.widthIn),
    ...spanHeight(HANDLE.thicknessIn, handleY),
    ...spanDepth(HANDLE.thicknessIn, handleZ),
    bevelIn: HANDLE.bevelIn,
  });
}

function addDraftDoor(mesh: MeshBuilder, { bowlCurve, centerZ }: Shell): void {
  const [bowlRadiusIn, centerY] = getEllipsePoint(bowlCurve, DRAFT_DOOR.curveAngleDeg);
  const door = {
    ...spanWidth(DRAFT_DOOR.widthIn),
    ...spanHeight(DRAFT_DOOR.heightIn, centerY),
    back: centerZ,
    front: centerZ + bowlRadiusIn + DRAFT_DOOR.projectionIn,
  };
  addBox(mesh, 'steel', door);
  addVentSlots(mesh, { ...insetFrontArea(door, DRAFT_DOOR.frameIn), front: door.front }, DRAFT_DOOR.slotCount);
}

export function addKamado(mesh: MeshBuilder, product: PlaceableProduct): void {
  const shell = createShell(product);
  const [dialRadiusIn, dialY] = getEllipsePoint(shell.lidCurve, THERMOMETER.curveAngleDeg);
  addCeramicBody(mesh, shell, getBrandStyle(product).enamelSwatchId);
  addSeam(mesh, shell);
  addChimney(mesh, shell, product.heightIn);
  addHandle(mesh, shell);
  addDraftDoor(mesh, shell);
  addThermometer(mesh, { origin: [0, dialY, shell.centerZ + dialRadiusIn], pitchDeg: THERMOMETER.pitchDeg });
}
