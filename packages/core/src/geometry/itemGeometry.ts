import { getPlaceableProduct, type Catalog, type PlaceableProduct } from '../catalog';
import type { FuelType, PlacedItem, Section } from '../design/schema';
import { getSpanCenterX, type Box, type Point3 } from './box';
import { getCutoutSize, getFootprintWidthIn, hasCutout, isCenteredInDepth, isTopMounted } from './footprint';
import { getItemBottomY } from './itemHeight';
import { getRearFaceZ } from './sectionGeometry';

/** An item's boxes, in section coordinates. */
export type ItemGeometry = {
  item: PlacedItem;
  product: PlaceableProduct;
  /** The space that no other item may enter. Its span is the footprint. */
  occupiedBox: Box;
  /** The opening in the section. Undefined when the product has no cut-out. */
  cutoutBox: Box | undefined;
  /** The product at its outer size. */
  bodyBox: Box;
  /**
   * The center of the body's bottom edge on the mounting face. For an `inset` or `countertop` product, the center of
   * the body at the top of the counter.
   */
  mountPoint: Point3;
};

export type SectionEnvironment = { section: Section; fuelType: FuelType };

type Interval = { min: number; max: number };
type AxisExtents = { occupied: Interval; cutout: Interval; body: Interval; mount: number };

export function getSectionItemGeometries(section: Section, fuelType: FuelType, catalog: Catalog): ItemGeometry[] {
  const environment = { section, fuelType };
  return section.items.map(item => getItemGeometry(item, getPlaceableProduct(catalog, item.productSku), environment));
}

export function getItemGeometry(
  item: PlacedItem,
  product: PlaceableProduct,
  { section, fuelType }: SectionEnvironment,
): ItemGeometry {
  const footprint = { minX: item.offsetIn, maxX: item.offsetIn + getFootprintWidthIn(product) };
  const width = getWidthExtents(product, getSpanCenterX(footprint));
  const height = getHeightExtents(product, section, getItemBottomY(product, { section, fuelType, footprint }));
  const depth = isCenteredInDepth(product)
    ? getCenteredDepthExtents(product, section)
    : getFaceDepthExtents(product, section, item);
  return {
    item,
    product,
    occupiedBox: createBox(width.occupied, height.occupied, depth.occupied),
    cutoutBox: hasCutout(product) ? createBox(width.cutout, height.cutout, depth.cutout) : undefined,
    bodyBox: createBox(width.body, height.body, depth.body),
    mountPoint: { x: width.mount, y: height.mount, z: depth.mount },
  };
}

function getWidthExtents(product: PlaceableProduct, centerX: number): AxisExtents {
  return {
    occupied: createCenteredInterval(centerX, getFootprintWidthIn(product)),
    cutout: createCenteredInterval(centerX, getCutoutSize(product).widthIn),
    body: createCenteredInterval(centerX, product.widthIn),
    mount: centerX,
  };
}

function getHeightExtents(product: PlaceableProduct, section: Section, bottomY: number): AxisExtents {
  const body = { min: bottomY, max: bottomY + product.heightIn };
  const cutoutHeightIn = getCutoutSize(product).heightIn;
  if (isTopMounted(product)) {
    return {
      occupied: { min: bottomY, max: Math.max(body.max, section.heightIn) },
      cutout: { min: bottomY, max: section.heightIn },
      body,
      mount: product.mountType === 'inset' ? section.heightIn : bottomY,
    };
  }
  if (product.mountType === 'underCounter') {
    const cutout = { min: bottomY, max: bottomY + cutoutHeightIn };
    return { occupied: cutout, cutout, body, mount: bottomY };
  }
  const cutout = createCenteredInterval(bottomY + product.heightIn / 2, cutoutHeightIn);
  return { occupied: body, cutout, body, mount: bottomY };
}

function getCenteredDepthExtents(product: PlaceableProduct, section: Section): AxisExtents {
  const centerZ = -section.depthIn / 2;
  const cutout = createCenteredInterval(centerZ, getCutoutSize(product).depthIn);
  return {
    occupied: product.mountType === 'countertop' ? { min: -section.depthIn, max: 0 } : cutout,
    cutout,
    body: createCenteredInterval(centerZ, product.depthIn),
    mount: centerZ,
  };
}

function getFaceDepthExtents(product: PlaceableProduct, section: Section, item: PlacedItem): AxisExtents {
  const cutoutDepthIn = getCutoutSize(product).depthIn;
  const projectionIn = getProjectionIn(product);
  if (item.sideHint === 'front') {
    const cutout = { min: -cutoutDepthIn, max: 0 };
    return { occupied: cutout, cutout, body: { min: projectionIn - product.depthIn, max: projectionIn }, mount: 0 };
  }
  // The product is mounted in a raised bar's outer face but occupies the section, so removing the bar blocks nothing.
  const faceZ = getRearFaceZ(section);
  return {
    occupied: { min: -section.depthIn, max: cutoutDepthIn - section.depthIn },
    cutout: { min: faceZ, max: faceZ + cutoutDepthIn },
    body: { min: faceZ - projectionIn, max: faceZ - projectionIn + product.depthIn },
    mount: faceZ,
  };
}

/** How far the body projects from its mounting face. */
function getProjectionIn(product: PlaceableProduct): number {
  if (!hasCutout(product)) {
    return product.depthIn;
  }
  const excessDepthIn = Math.max(0, product.depthIn - getCutoutSize(product).depthIn);
  // A slide-in appliance has a control panel in front of its cut-out and a flange behind it.
  return product.mountType === 'slideIn' ? excessDepthIn / 2 : excessDepthIn;
}

function createCenteredInterval(center: number, length: number): Interval {
  return { min: center - length / 2, max: center + length / 2 };
}

function createBox(width: Interval, height: Interval, depth: Interval): Box {
  return { minX: width.min, maxX: width.max, minY: height.min, maxY: height.max, minZ: depth.min, maxZ: depth.max };
}
