import {
  createDesignSpec,
  DESIGN_TEMPLATES,
  isPlaceableProduct,
  LAYOUTS,
  type DesignSpec,
  type PlaceableProduct,
} from '@patiowright/core';
import { getTemplateSpec } from '../../dev/apiClient/templates';
import { STARTER_CATALOG } from '../../dev/starterCatalog';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/constants/colors';
import { getDefaultAngles } from '../../src/scene/camera/viewAngles';
import type { Backdrop } from '../../src/scene/three/KitchenScene';
import { listFinishRequests } from './finishRequests';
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

function createProductRequest(product: PlaceableProduct): RenderRequest {
  // Without a cut-out, the model of an under-counter appliance has no dark air gap around it.
  const overrides = product.mountType === 'underCounter' ? { cutoutWIn: null, cutoutHIn: null } : {};
  return { ...PRODUCT_VIEW, subject: { kind: 'product', product: { ...product, ...overrides } } };
}

function createKitchenRequest(spec: DesignSpec): RenderRequest {
  return { ...CARD_VIEW, angles: getDefaultAngles(spec), subject: { kind: 'kitchen', spec } };
}

export const IMAGE_SETS: ImageSet[] = [
  {
    name: 'product',
    format: 'png',
    requests: STARTER_CATALOG.products
      .filter(isPlaceableProduct)
      .map(product => ({ key: product.sku, ...createProductRequest(product) })),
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
      { key: 'hero-light', ...createKitchenRequest(getTemplateSpec('entertainer')), ...HERO_VIEW },
      { key: 'hero-dark', ...createKitchenRequest(getTemplateSpec('entertainer')), ...HERO_VIEW, backdrop: DARK_PATIO },
      { key: 'empty-state', ...createKitchenRequest(getTemplateSpec('social-island')) },
    ],
  },
];
