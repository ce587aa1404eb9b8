import type { Catalog } from '../catalog';
import type { DesignSpec } from '../design/schema';
import { getBackGeometry } from './backGeometry';
import { getBoundingSpan, type Box, type PlanRectangle } from './box';
import { getCornerUnits } from './cornerUnits';
import { isTopMounted } from './footprint';
import { getSectionItemGeometries, type ItemGeometry } from './itemGeometry';
import { getSectionPlacements, toPlanRectangle, type SectionPlacement } from './placement';
import { getSectionBox } from './sectionGeometry';

/** A part of the structure, in plan coordinates. A corner unit has the `sectionId` of the section after it. */
export type PlanOutline = PlanRectangle & {
  kind: 'section' | 'corner' | 'bar' | 'overhang' | 'backsplash';
  sectionId: string;
};

export type ItemPlanOutline = PlanRectangle & Pick<ItemGeometry, 'item' | 'product'>;

export function getPlanOutlines(spec: DesignSpec): PlanOutline[] {
  const cornerUnits = getCornerUnits(spec);
  return getSectionPlacements(spec).flatMap(placement => {
    const { section } = placement;
    const { barBox, overhangBoxes, backsplashBoxes } = getBackGeometry(spec, section);
    const cornerBoxes = cornerUnits.filter(corner => corner.nextSection === section).map(corner => corner.box);
    return [
      ...createOutlines('section', placement, [getSectionBox(section)]),
      ...createOutlines('corner', placement, cornerBoxes),
      ...createOutlines('bar', placement, barBox ? [barBox] : []),
      ...createOutlines('overhang', placement, overhangBoxes),
      ...createOutlines('backsplash', placement, backsplashBoxes),
    ];
  });
}

/** The bodies of the items that are visible from above, in plan coordinates. */
export function getItemPlanOutlines(spec: DesignSpec, catalog: Catalog): ItemPlanOutline[] {
  return getSectionPlacements(spec).flatMap(placement =>
    getSectionItemGeometries(placement.section, spec.fuelType, catalog)
      .filter(({ product }) => isTopMounted(product))
      .map(({ item, product, bodyBox }) => ({ item, product, ...toPlanRectangle(placement, bodyBox) })),
  );
}

/** The rectangle around all sections, corner units, bars and overhangs, in plan coordinates. */
export function getPlanBounds(spec: DesignSpec): PlanRectangle {
  const outlines = getPlanOutlines(spec);
  return {
    ...getBoundingSpan(outlines),
    minZ: Math.min(...outlines.map(outline => outline.minZ)),
    maxZ: Math.max(...outlines.map(outline => outline.maxZ)),
  };
}

function createOutlines(kind: PlanOutline['kind'], placement: SectionPlacement, boxes: Box[]): PlanOutline[] {
  return boxes.map(box => ({ kind, sectionId: placement.section.id, ...toPlanRectangle(placement, box) }));
}
