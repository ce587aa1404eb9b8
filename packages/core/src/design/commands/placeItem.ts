import type { Catalog, PlaceableProduct } from '../../catalog';
import { getFootprintWidthIn } from '../../geometry';
import { findDefaultOffset, findNearestFreeOffset } from '../freeOffsets';
import { END_CLEARANCE_IN, MAX_ITEMS_PER_SECTION } from '../limits';
import type { DesignIssue } from '../issue';
import type { DesignSpec, PlacedItem, Section } from '../schema';
import { createSectionContext } from '../sectionContext';
import { replaceSection, upsertItem, type Edit } from './edit';

type PlacementRequest = {
  section: Section;
  item: Omit<PlacedItem, 'offsetIn'>;
  product: PlaceableProduct;
  offsetIn: number | undefined;
};

/** Puts an item at the requested offset or, without one, at the default offset. A plunge item snaps into the plunge. */
export function placeItem(spec: DesignSpec, request: PlacementRequest, catalog: Catalog): Edit {
  const { section, product } = request;
  const item = { ...request.item, offsetIn: Math.round(request.offsetIn ?? END_CLEARANCE_IN) };
  if (request.offsetIn !== undefined && !product.requiresPlunge) {
    return { spec: replaceSection(spec, upsertItem(section, item)) };
  }
  const findOffset = request.offsetIn === undefined ? findDefaultOffset : findNearestFreeOffset;
  const freeOffsetIn = findOffset({ item, product }, createSectionContext(spec, section, catalog));
  return {
    spec: replaceSection(spec, upsertItem(section, { ...item, offsetIn: freeOffsetIn ?? item.offsetIn })),
    hasNoFreeOffset: freeOffsetIn === undefined,
  };
}

/** Shifts the plunge area by the distance that the footprint of `item` extends past its edge. */
export function shiftPlungeToItem(section: Section, item: PlacedItem, product: PlaceableProduct): Section {
  const { plunge } = section;
  if (!plunge || !product.requiresPlunge) {
    return section;
  }
  const minStartIn = item.offsetIn + getFootprintWidthIn(product) - plunge.widthIn;
  const startIn = Math.min(item.offsetIn, Math.max(minStartIn, plunge.startIn));
  return startIn === plunge.startIn ? section : { ...section, plunge: { ...plunge, startIn } };
}

export function findItemLimitError(section: Section): DesignIssue | undefined {
  if (section.items.length < MAX_ITEMS_PER_SECTION) {
    return undefined;
  }
  return {
    code: 'tooManyItems',
    message: `A section can hold up to ${MAX_ITEMS_PER_SECTION} items.`,
    sectionId: section.id,
  };
}
