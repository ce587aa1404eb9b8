import {
  findItem,
  findSection,
  getItemGeometry,
  getPlaceableProduct,
  getPlungeBox,
  getSectionBox,
  getSectionPlacements,
  type Box,
  type Catalog,
  type DesignSpec,
  type ItemGeometry,
  type SectionPlacement,
} from '@patiowright/core';
import type { KitchenSelection } from './types';

/** `box` is in section coordinates. `itemGeometry` is present for an item. */
type SelectionGeometry = { placement: SectionPlacement; box: Box; itemGeometry?: ItemGeometry };

/** The body of an item, raised to the counter for a sink that is shallower than its cut-out. */
export function getItemBox({ bodyBox, mountPoint }: ItemGeometry): Box {
  return { ...bodyBox, maxY: Math.max(bodyBox.maxY, mountPoint.y) };
}

/** Undefined when `spec` no longer has the selected part, as after an undo. */
export function findSelectionGeometry(
  selection: KitchenSelection,
  spec: DesignSpec,
  catalog: Catalog,
): SelectionGeometry | undefined {
  if (selection.kind === 'item') {
    return findItemSelectionGeometry(selection.itemId, spec, catalog);
  }
  const section = findSection(spec, selection.sectionId);
  if (!section) {
    return undefined;
  }
  const box = selection.kind === 'plunge' ? getPlungeBox(section) : getSectionBox(section);
  return box && { placement: getSectionPlacements(spec)[section.index], box };
}

function findItemSelectionGeometry(itemId: string, spec: DesignSpec, catalog: Catalog): SelectionGeometry | undefined {
  const location = findItem(spec, itemId);
  if (!location) {
    return undefined;
  }
  const { section, item } = location;
  const product = getPlaceableProduct(catalog, item.productSku);
  const itemGeometry = getItemGeometry(item, product, { section, fuelType: spec.fuelType });
  return { placement: getSectionPlacements(spec)[section.index], box: getItemBox(itemGeometry), itemGeometry };
}
