import {
  getBackGeometry,
  getBoundingSpan,
  getCornerUnits,
  getSectionBox,
  getSectionItemGeometries,
  getSectionPlacements,
  getSpanCenterX,
  getStoolPositions,
  isTopMounted,
  toPlanRectangle,
  type Box,
  type Catalog,
  type DesignSpec,
  type PlaceableCategory,
  type Point3,
  type Section,
  type SectionPlacement,
  type StoolPosition,
} from '@patiowright/core';
import { findCornerInfillBox } from './cornerShape';

const STOOL = { radiusIn: 9, backrestHeightIn: 12 };

/** A faucet or a flue rises above the product's catalog height. */
const HEADROOM_IN_BY_CATEGORY: Partial<Record<PlaceableCategory, number>> = { sink: 12, pizzaOven: 10 };

export function toPlanBox(placement: SectionPlacement, box: Box): Box {
  return { ...box, ...toPlanRectangle(placement, box) };
}

export function expandBox(box: Box, marginIn: number): Box {
  return {
    minX: box.minX - marginIn,
    maxX: box.maxX + marginIn,
    minY: box.minY - marginIn,
    maxY: box.maxY + marginIn,
    minZ: box.minZ - marginIn,
    maxZ: box.maxZ + marginIn,
  };
}

export function getBoundingBox(boxes: Box[]): Box {
  return {
    ...getBoundingSpan(boxes),
    minY: Math.min(...boxes.map(box => box.minY)),
    maxY: Math.max(...boxes.map(box => box.maxY)),
    minZ: Math.min(...boxes.map(box => box.minZ)),
    maxZ: Math.max(...boxes.map(box => box.maxZ)),
  };
}

export function getBoxCenter(box: Box): Point3 {
  return { x: getSpanCenterX(box), y: (box.minY + box.maxY) / 2, z: (box.minZ + box.maxZ) / 2 };
}

/** The distance from the center of `box` to its corners. */
export function getBoxRadiusIn(box: Box): number {
  return Math.hypot(box.maxX - box.minX, box.maxY - box.minY, box.maxZ - box.minZ) / 2;
}

export function listBoxCorners(box: Box): Point3[] {
  return [box.minX, box.maxX].flatMap(x =>
    [box.minY, box.maxY].flatMap(y => [box.minZ, box.maxZ].map(z => ({ x, y, z }))),
  );
}

/** The boxes of `section`, of the parts along its back and of the corner unit before it, in section coordinates. */
export function listStructureBoxes(spec: DesignSpec, section: Section): Box[] {
  const { barBox, overhangBoxes, backsplashBoxes } = getBackGeometry(spec, section);
  const corners = getCornerUnits(spec).filter(corner => corner.nextSection === section);
  return [
    getSectionBox(section),
    ...corners.map(corner => corner.box),
    ...corners.flatMap(corner => findCornerInfillBox(corner) ?? []),
    ...(barBox ? [barBox] : []),
    ...overhangBoxes,
    ...backsplashBoxes,
  ];
}

/** The boxes that give the kitchen its outline from any direction, in plan coordinates. */
export function listSilhouetteBoxes(spec: DesignSpec, catalog: Catalog): Box[] {
  return getSectionPlacements(spec).flatMap(placement => {
    const { section } = placement;
    const applianceBoxes = getSectionItemGeometries(section, spec.fuelType, catalog)
      .filter(({ product }) => isTopMounted(product))
      .map(({ product, bodyBox }) => ({
        ...bodyBox,
        maxY: bodyBox.maxY + (HEADROOM_IN_BY_CATEGORY[product.category] ?? 0),
      }));
    const stoolBoxes = getStoolPositions(spec, section).map(getStoolBox);
    return [...listStructureBoxes(spec, section), ...applianceBoxes, ...stoolBoxes].map(box =>
      toPlanBox(placement, box),
    );
  });
}

function getStoolBox(stool: StoolPosition): Box {
  return {
    minX: stool.x - STOOL.radiusIn,
    maxX: stool.x + STOOL.radiusIn,
    minY: 0,
    maxY: stool.seatHeightIn + STOOL.backrestHeightIn,
    minZ: stool.z - STOOL.radiusIn,
    maxZ: stool.z + STOOL.radiusIn,
  };
}
