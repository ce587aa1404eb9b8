import { isPlaceableProduct } from './lookup';
import type { ModelType, PlaceableProduct, Product } from './schema';

const MODEL_NAMES: Record<ModelType, { noun: string; label: string }> = {
  hoodedGrill: { noun: 'grill', label: 'Grill' },
  griddle: { noun: 'griddle', label: 'Griddle' },
  pelletSmoker: { noun: 'smoker', label: 'Pellet smoker' },
  kamado: { noun: 'kamado', label: 'Kamado' },
  boxOven: { noun: 'pizza oven', label: 'Pizza oven' },
  domeOven: { noun: 'pizza oven', label: 'Pizza oven' },
  sideBurner: { noun: 'side burner', label: 'Side burner' },
  dropInSink: { noun: 'sink', label: 'Drop-in sink' },
  apronSink: { noun: 'sink', label: 'Apron sink' },
  fridge: { noun: 'refrigerator', label: 'Refrigerator' },
  singleDoor: { noun: 'door', label: 'Single door' },
  doubleDoor: { noun: 'double door', label: 'Double door' },
  drawerStack: { noun: 'drawer unit', label: 'Drawers' },
  doorDrawerCombo: { noun: 'door and drawer unit', label: 'Door and drawers' },
  pullOut: { noun: 'pull-out', label: 'Pull-out' },
  outlet: { noun: 'outlet', label: 'Outlet' },
  gasShutoff: { noun: 'gas shutoff', label: 'Gas shutoff' },
  electricShutoff: { noun: 'electrical shutoff', label: 'Electrical shutoff' },
  vent: { noun: 'vent', label: 'Vent' },
};

/** The product's common noun for use inside a sentence, such as "refrigerator". */
export function getProductNoun(product: PlaceableProduct): string {
  return MODEL_NAMES[product.modelType].noun;
}

/** The product's kind as a short heading, such as "Drop-in sink". */
export function getProductLabel(product: PlaceableProduct): string {
  return MODEL_NAMES[product.modelType].label;
}

/** The full name, such as "Blaze 32 in double door". A part has no brand in it. */
export function formatProductTitle(product: Product): string {
  return isPlaceableProduct(product) ? `${product.brand} ${product.name}` : product.name;
}
