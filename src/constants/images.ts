import { DEFAULT_FINISHES, type Layout, type ModelType, type PlaceableProduct } from '@patiowright/core';
import type { ImageRequireSource } from 'react-native';
import { FINISH_IMAGES } from './generated/finishImages';
import { ILLUSTRATION_IMAGES } from './generated/illustrationImages';
import { LAYOUT_IMAGES } from './generated/layoutImages';
import { PRODUCT_IMAGES } from './generated/productImages';
import { TEMPLATE_IMAGES } from './generated/templateImages';

export const EMPTY_STATE_IMAGE = ILLUSTRATION_IMAGES['empty-state'];

const FALLBACK_SKUS: Record<ModelType, keyof typeof PRODUCT_IMAGES> = {
  hoodedGrill: 'GRL-BLAZE-LTE-32',
  griddle: 'GRD-COYOTE-30',
  pelletSmoker: 'SMK-COYOTE-PELLET-28',
  kamado: 'SMK-COYOTE-ASADO',
  boxOven: 'OVN-SUMMERSET-24',
  domeOven: 'OVN-FONTANA-MARGHERITA',
  sideBurner: 'BRN-BLAZE-DOUBLE',
  dropInSink: 'SNK-SUMMERSET-15',
  apronSink: 'SNK-COYOTE-FARMHOUSE-30',
  fridge: 'FRG-COYOTE-24',
  singleDoor: 'DOR-BLAZE-SINGLE-18',
  doubleDoor: 'DOR-BLAZE-DOUBLE-32',
  drawerStack: 'CAB-BLAZE-DRAWERS-2',
  doorDrawerCombo: 'CAB-BLAZE-COMBO-32',
  pullOut: 'CAB-BLAZE-TRASH',
  outlet: 'OUT-LEVITON-GFCI-20',
  gasShutoff: 'SHT-RCS-GAS-TIMER',
  electricShutoff: 'SHT-EATON-DISCONNECT-60',
  vent: 'VNT-BLAZE-14',
};

function findImage(images: Record<string, ImageRequireSource>, key: string): ImageRequireSource | undefined {
  return images[key];
}

/** A product that was added to the catalog after this release gets the image of its modelType. */
export function getProductImage({ sku, modelType }: Pick<PlaceableProduct, 'sku' | 'modelType'>): ImageRequireSource {
  return findImage(PRODUCT_IMAGES, sku) ?? PRODUCT_IMAGES[FALLBACK_SKUS[modelType]];
}

/** `colorId` applies to sidings only. A finish that was added to the catalog after this release has no image. */
export function getFinishImage(sku: string, colorId = DEFAULT_FINISHES.colorId): ImageRequireSource | undefined {
  return (
    findImage(FINISH_IMAGES, sku) ??
    findImage(FINISH_IMAGES, `${sku}-${colorId}`) ??
    findImage(FINISH_IMAGES, `${sku}-${DEFAULT_FINISHES.colorId}`)
  );
}

export function getTemplateImage(templateId: string): ImageRequireSource {
  const image = findImage(TEMPLATE_IMAGES, templateId);
  if (image === undefined) {
    throw new RangeError(`templateId must name a template with a rendered image, received ${templateId}`);
  }
  return image;
}

/** Shows the default sections of `layout`, without items. */
export function getLayoutImage(layout: Layout): ImageRequireSource {
  return LAYOUT_IMAGES[layout];
}

export function getHeroImage(isDark: boolean): ImageRequireSource {
  return ILLUSTRATION_IMAGES[isDark ? 'hero-dark' : 'hero-light'];
}
