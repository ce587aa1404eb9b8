import {
  createDesignSpec,
  DEFAULT_FINISHES,
  getPlanBounds,
  listActiveParts,
  type Box,
  type Finishes,
  type Point3,
} from '@patiowright/core';
import { STARTER_CATALOG } from '../../dev/starterCatalog';
import { expandBox } from '../../src/scene/kitchen/boxes';
import type { ImageSet, RenderRequest } from './types';

const SWATCH_VIEW = { size: { width: 240, height: 240 }, fillFraction: 1 };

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
  focusBox: createCube({ ...SAMPLE_CENTER, x: SAMPLE_PLAN.maxX, z: SAMPLE_PLAN.maxZ }, { sizeIn: 9 }),
};

function createCube(center: Point3, { sizeIn }: { sizeIn: number }): Box {
  const point = { minX: center.x, maxX: center.x, minY: center.y, maxY: center.y, minZ: center.z, maxZ: center.z };
  return expandBox(point, sizeIn / 2);
}

function createSwatchRequest(
  finishes: Partial<Finishes>,
  closeUp: Pick<RenderRequest, 'angles' | 'focusBox'>,
): RenderRequest {
  const spec = { ...SAMPLE_SPEC, finishes: { ...DEFAULT_FINISHES, ...finishes } };
  return { ...SWATCH_VIEW, ...closeUp, backdrop: { ground: 'none' }, subject: { kind: 'kitchen', spec } };
}

/** Each swatch is a close-up of a plain section. A siding has one for every color. */
export function listFinishRequests(): ImageSet['requests'] {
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
