import type { Catalog } from '../catalog';
import { findItem } from '../design/lookup';
import type { DesignSpec } from '../design/schema';
import { overlapsInDepth, overlapsInHeight, type Span } from './box';
import { isTopMounted } from './footprint';
import { getSectionItemGeometries, type ItemGeometry } from './itemGeometry';

/** A horizontal dimension line in section coordinates. `lengthIn` is negative past the end of the section. */
export type Distance = Span & { lengthIn: number };

/** `y` is the middle of the height range that the two items share. */
export type NeighborDistance = Distance & { itemId: string; y: number };

export type EndDistances = { leftEnd: Distance; rightEnd: Distance };

export type ItemDistances = EndDistances & {
  leftNeighbor: NeighborDistance | undefined;
  rightNeighbor: NeighborDistance | undefined;
};

/** Measures between footprints. `spec` can be unvalidated; an item that shares width with `itemId` is no neighbor. */
export function measureItemDistances(spec: DesignSpec, itemId: string, catalog: Catalog): ItemDistances {
  const location = findItem(spec, itemId);
  if (!location) {
    throw new RangeError(`itemId must name an item of the design, received ${itemId}`);
  }
  const { section, item } = location;
  const geometries = getSectionItemGeometries(section, spec.fuelType, catalog);
  const subject = geometries[section.items.indexOf(item)];
  const { minX, maxX } = subject.occupiedBox;
  const candidates = geometries.filter(other => areSideBySide(subject, other));
  return {
    ...measureEndDistances(subject.occupiedBox, section.widthIn),
    leftNeighbor: measureNearest(
      subject,
      candidates.filter(other => other.occupiedBox.maxX <= minX),
    ),
    rightNeighbor: measureNearest(
      subject,
      candidates.filter(other => other.occupiedBox.minX >= maxX),
    ),
  };
}

/** Measures from a footprint or a plunge box to both ends of its section. */
export function measureEndDistances(span: Span, sectionWidthIn: number): EndDistances {
  return { leftEnd: createDistance(0, span.minX), rightEnd: createDistance(span.maxX, sectionWidthIn) };
}

function areSideBySide(first: ItemGeometry, second: ItemGeometry): boolean {
  if (isTopMounted(first.product) && isTopMounted(second.product)) {
    return true;
  }
  return (
    overlapsInHeight(first.occupiedBox, second.occupiedBox) &&
    (first.item.sideHint === second.item.sideHint || overlapsInDepth(first.occupiedBox, second.occupiedBox))
  );
}

function measureNearest({ occupiedBox: box }: ItemGeometry, neighbors: ItemGeometry[]): NeighborDistance | undefined {
  const distances = neighbors.map(({ item, occupiedBox: other }) => ({
    ...createDistance(Math.min(box.maxX, other.maxX), Math.max(box.minX, other.minX)),
    itemId: item.id,
    y: (Math.max(box.minY, other.minY) + Math.min(box.maxY, other.maxY)) / 2,
  }));
  return distances.sort((first, second) => first.lengthIn - second.lengthIn)[0];
}

function createDistance(minX: number, maxX: number): Distance {
  return { minX, maxX, lengthIn: maxX - minX };
}
