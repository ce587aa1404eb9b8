import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  getPlaceableProduct,
  type DesignSpec,
  type FuelType,
  type PlaceableProduct,
  type PlacedItem,
  type Section,
} from '../../src';

// An oracle for the property tests. It restates the placement table with literal figures and uses none of core's geometry.

type Range = [number, number];
type Solid = { id: string; ranges: [Range, Range, Range]; isTopMounted: boolean; isPlungeItem: boolean };
type Position = { section: Section; fuelType: FuelType; widthRange: Range };

const PLUNGE_ID = 'plunge';

/** Compares every pair of solids in each section, and returns the ids of those that overlap. */
export function listOverlapsByBruteForce(spec: DesignSpec): string[] {
  return spec.sections.flatMap(section => {
    const solids = [
      ...listPlungeSolids(section),
      ...section.items.map(item => createSolid(item, section, spec.fuelType)),
    ];
    return solids.flatMap((first, index) =>
      solids
        .slice(index + 1)
        .filter(second => areSolidsOverlapping(first, second))
        .map(second => `${first.id} and ${second.id}`),
    );
  });
}

function areSolidsOverlapping(first: Solid, second: Solid): boolean {
  if (first.id === PLUNGE_ID && second.isPlungeItem) {
    return false;
  }
  const axes = first.isTopMounted && second.isTopMounted ? [0] : [0, 1, 2];
  return axes.every(axis => areRangesOverlapping(first.ranges[axis], second.ranges[axis]));
}

function areRangesOverlapping([firstMin, firstMax]: Range, [secondMin, secondMax]: Range): boolean {
  return Math.max(firstMin, secondMin) < Math.min(firstMax, secondMax);
}

function listPlungeSolids({ plunge, heightIn, depthIn }: Section): Solid[] {
  if (!plunge) {
    return [];
  }
  const widthRange: Range = [plunge.startIn, plunge.startIn + plunge.widthIn];
  const heightRange: Range = [heightIn - plunge.dropIn, Infinity];
  return [{ id: PLUNGE_ID, ranges: [widthRange, heightRange, [0, depthIn]], isTopMounted: false, isPlungeItem: false }];
}

function createSolid(item: PlacedItem, section: Section, fuelType: FuelType): Solid {
  const product = getPlaceableProduct(STARTER_CATALOG, item.productSku);
  const widthRange: Range = [
    item.offsetIn,
    item.offsetIn + Math.ceil(Math.max(product.widthIn, product.cutoutWIn ?? 0)),
  ];
  return {
    id: item.id,
    ranges: [
      widthRange,
      getHeightRange(product, { section, fuelType, widthRange }),
      getDepthRange(product, item, section),
    ],
    isTopMounted: ['slideIn', 'inset', 'countertop'].includes(product.mountType),
    isPlungeItem: product.requiresPlunge,
  };
}

function getHeightRange(product: PlaceableProduct, position: Position): Range {
  const { heightIn, plunge } = position.section;
  const cutoutHeightIn = product.cutoutHIn ?? 0;
  if (product.mountType === 'underCounter') {
    return [0, cutoutHeightIn];
  }
  if (product.mountType === 'face' || product.mountType === 'fixture') {
    return getFaceHeightRange(product, position);
  }
  return [heightIn - (product.requiresPlunge && plunge ? plunge.dropIn : cutoutHeightIn), Infinity];
}

function getFaceHeightRange(product: PlaceableProduct, { section, fuelType, widthRange }: Position): Range {
  const isLow = product.mountType === 'face' || (product.category === 'vent' && fuelType === 'propane');
  let top = isLow ? 3 + product.heightIn : section.heightIn - 4.5;
  for (const { ranges } of listPlungeSolids(section)) {
    const [plungeWidthRange, [floor]] = ranges;
    if (areRangesOverlapping(widthRange, plungeWidthRange) && top > floor) {
      top = Math.max(floor, 1 + product.heightIn);
    }
  }
  return [top - product.heightIn, top];
}

function getDepthRange(product: PlaceableProduct, item: PlacedItem, { depthIn }: Section): Range {
  const cutoutDepthIn = product.cutoutDIn ?? product.depthIn;
  if (product.mountType === 'countertop') {
    return [0, depthIn];
  }
  if (product.mountType === 'inset') {
    return [(depthIn - cutoutDepthIn) / 2, (depthIn + cutoutDepthIn) / 2];
  }
  return item.sideHint === 'front' ? [0, cutoutDepthIn] : [depthIn - cutoutDepthIn, depthIn];
}
