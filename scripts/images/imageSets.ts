import {
  createDesignSpec,
  DEFAULT_FINISHES,
  DESIGN_TEMPLATES,
  getPlanBounds,
  isPlaceableProduct,
  LAYOUTS,
  listActiveParts,
  type Box,
  type DesignSpec,
  type Finishes,
  type Point3,
} from '@patiowright/core';
import { STARTER_CATALOG } from '../../dev/starterCatalog';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/constants/colors';
import { getDefaultAngles } from '../../src/scene/camera/viewAngles';
import type { Backdrop } from '../../src/scene/three/KitchenScene';
import type { ImageSet, RenderRequest } from './types';

const NO_BACKDROP: Backdrop = { ground: 'none' };
const LIGHT_PATIO: Backdrop = { ground: 'lightPatio', color: LIGHT_COLORS.scene };
const DARK_PATIO: Backdrop = { ground: 'darkPatio', color: DARK_COLORS.scene };

const PRODUCT_VIEW = {
  size: { width: 540, height: 360 },
  angles: { azimuthDeg: 28, elevationDeg: 22 },
  fillFraction: 0.98,
  backdrop: NO_BACKDROP,
};
const CARD_VIEW = { size: { width: 900, height: 600 }, fillFraction: 0.86, backdrop: LIGHT_PATIO };
const HERO_VIEW = {
  size: { width: 1200, height: 1000 },
  angles: { azimuthDeg: 30, elevationDeg: 23 },
  fillFraction: 0.93,
};
const SWATCH_VIEW = { size: { width: 240, height: 240 }, fillFraction: 1, backdrop: NO_BACKDROP };

const SAMPLE_SPEC = createDesignSpec('straight');
const SAMPLE_HEIGHT_IN = SAMPLE_SPEC.sections[0].heightIn;
const SAMPLE_PLAN = getPlanBounds(SAMPLE_SPEC);
const SAMPLE_CENTER: Point3 = {
  x: (SAMPLE_PLAN.minX + SAMPLE_PLAN.maxX) / 2,
  y: SAMPLE_HEIGHT_IN / 2,
  z: (SAMPLE_PLAN.minZ + SAMPLE_PLAN.maxZ) / 2,
};
const COUNTERTOP_CLOSE_UP = {
  angles: { azimuthDeg: 0, elevationDeg: 80 },
  focusBox: createCube({ ...SAMPLE_CENTER, y: SAMPLE_HEIGHT_IN }, { sizeIn: 18 }),
};
const SIDING_CLOSE_UP = {
  angles: { azimuthDeg: 0, elevationDeg: 0 },
  focusBox: createCube({ ...SAMPLE_CENTER, z: SAMPLE_PLAN.maxZ }, { sizeIn: 16 }),
};
const TRIM_CLOSE_UP = {
  angles: { azimuthDeg: 38, elevationDeg: 12 },
  focusBox: createCube({ ...SAMPLE_CENTER, x: SAMPLE_PLAN.maxX, z: SAMPLE_PLAN.maxZ }, { sizeIn: 6 }),
};

function createCube(center: Point3, { sizeIn }: { sizeIn: number }): Box {
  const halfSizeIn = sizeIn / 2;
  return {
    minX: center.x - halfSizeIn,
    maxX: center.x + halfSizeIn,
    minY: center.y - halfSizeIn,
    maxY: center.y + halfSizeIn,
    minZ: center.z - halfSizeIn,
    maxZ: center.z + halfSizeIn,
  };
}

function createSwatchRequest(
  finishes: Partial<Finishes>,
  closeUp: Pick<RenderRequest, 'angles' | 'focusBox'>,
): RenderRequest {
  const spec = { ...SAMPLE_SPEC, finishes: { ...DEFAULT_FINISHES, ...finishes } };
  return { ...SWATCH_VIEW, ...closeUp, subject: { kind: 'kitchen', spec } };
}

function createKitchenRequest(spec: DesignSpec): RenderRequest {
  return { ...CARD_VIEW, angles: getDefaultAngles(spec), subject: { kind: 'kitchen', spec } };
}

function createTemplateRequest(templateId: string): RenderRequest {
  const template = DESIGN_TEMPLATES.find(({ id }) => id === templateId);
  if (!template) {
    throw new RangeError(`templateId must name one of DESIGN_TEMPLATES, received ${templateId}`);
  }
  return createKitchenRequest(template.spec);
}

function listFinishRequests(): ImageSet['requests'] {
  const countertops = listActiveParts(STARTER_CATALOG, 'countertop').map(({ sku }) => ({
    key: sku,
    ...createSwatchRequest({ countertopId: sku }, COUNTERTOP_CLOSE_UP),
  }));
  const sidings = listActiveParts(STARTER_CATALOG, 'siding').flatMap(({ sku }) =>
    STARTER_CATALOG.colors.map(color => ({
      key: `${sku}-${color.id}`,
      ...createSwatchRequest({ sidingId: sku, colorId: color.id }, SIDING_CLOSE_UP),
    })),
  );
  const trims = listActiveParts(STARTER_CATALOG, 'trim').map(({ sku }) => ({
    key: sku,
    ...createSwatchRequest({ trimId: sku }, TRIM_CLOSE_UP),
  }));
  return [...countertops, ...sidings, ...trims];
}

export const IMAGE_SETS: ImageSet[] = [
  {
    name: 'product',
    format: 'png',
    requests: STARTER_CATALOG.products
      .filter(isPlaceableProduct)
      .map(product => ({ key: product.sku, ...PRODUCT_VIEW, subject: { kind: 'product', product } })),
  },
  { name: 'finish', format: 'jpg', requests: listFinishRequests() },
  {
    name: 'template',
    format: 'jpg',
    requests: DESIGN_TEMPLATES.map(({ id, spec }) => ({ key: id, ...createKitchenRequest(spec) })),
  },
  {
    name: 'layout',
    format: 'jpg',
    requests: LAYOUTS.map(layout => ({ key: layout, ...createKitchenRequest(createDesignSpec(layout)) })),
  },
  {
    name: 'illustration',
    format: 'jpg',
    requests: [
      { key: 'hero-light', ...createTemplateRequest('entertainer'), ...HERO_VIEW },
      { key: 'hero-dark', ...createTemplateRequest('entertainer'), ...HERO_VIEW, backdrop: DARK_PATIO },
      { key: 'empty-state', ...createTemplateRequest('social-island') },
    ],
  },
];
