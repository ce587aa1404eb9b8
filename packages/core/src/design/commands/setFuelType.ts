import type { Catalog } from '../../catalog';
import type { ItemGeometry } from '../../geometry';
import { findNearestFreeOffset } from '../freeOffsets';
import type { DesignSpec, FuelType, PlacedItem, Section, SectionSide } from '../schema';
import { createSectionContext, type SectionContext } from '../sectionContext';
import { findPositionViolation } from '../validation/violations';
import { upsertItem } from './edit';

/** The fuel decides the height of the vents, so a vent that is then blocked moves. */
export function setFuelType(spec: DesignSpec, fuelType: FuelType, catalog: Catalog): DesignSpec {
  if (fuelType === spec.fuelType) {
    return spec;
  }
  const nextSpec = { ...spec, fuelType };
  return { ...nextSpec, sections: spec.sections.map(section => moveBlockedVents(nextSpec, section, catalog)) };
}

function moveBlockedVents(spec: DesignSpec, section: Section, catalog: Catalog): Section {
  let context = createSectionContext(spec, section, catalog);
  const vents = context.geometries.filter(({ product }) => product.category === 'vent');
  for (const vent of vents) {
    const movedVent = findPositionViolation(vent, context) && findNearestPositionOnEitherFace(vent, context);
    if (movedVent) {
      context = createSectionContext(spec, upsertItem(context.section, movedVent), catalog);
    }
  }
  return context.section;
}

/** Of two positions that are equally near, returns the one on the item's own face. */
function findNearestPositionOnEitherFace(
  { item, product }: ItemGeometry,
  context: SectionContext,
): PlacedItem | undefined {
  const sides: SectionSide[] = item.sideHint === 'front' ? ['front', 'back'] : ['back', 'front'];
  const getDistanceIn = (position: PlacedItem) => Math.abs(position.offsetIn - item.offsetIn);
  const positions = sides.flatMap(sideHint => {
    const offsetIn = findNearestFreeOffset({ item: { ...item, sideHint }, product }, context);
    return offsetIn === undefined ? [] : { ...item, sideHint, offsetIn };
  });
  return positions.sort((first, second) => getDistanceIn(first) - getDistanceIn(second))[0];
}
