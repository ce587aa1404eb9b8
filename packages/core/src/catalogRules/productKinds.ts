import type { PlaceableProduct } from '../catalog';

export type ProductKind = Pick<PlaceableProduct, 'category' | 'modelType' | 'mountType'> & { label: string };

/** The combinations of category, model and mount that the scene and the drawings support. */
export const PRODUCT_KINDS: ProductKind[] = [
  { label: 'Grill', category: 'grill', modelType: 'hoodedGrill', mountType: 'slideIn' },
  { label: 'Griddle', category: 'griddle', modelType: 'griddle', mountType: 'slideIn' },
  { label: 'Pellet smoker', category: 'smoker', modelType: 'pelletSmoker', mountType: 'slideIn' },
  { label: 'Kamado', category: 'smoker', modelType: 'kamado', mountType: 'slideIn' },
  { label: 'Built-in pizza oven', category: 'pizzaOven', modelType: 'boxOven', mountType: 'slideIn' },
  { label: 'Countertop pizza oven', category: 'pizzaOven', modelType: 'domeOven', mountType: 'countertop' },
  { label: 'Slide-in side burner', category: 'sideBurner', modelType: 'sideBurner', mountType: 'slideIn' },
  { label: 'Drop-in side burner', category: 'sideBurner', modelType: 'sideBurner', mountType: 'inset' },
  { label: 'Drop-in sink', category: 'sink', modelType: 'dropInSink', mountType: 'inset' },
  { label: 'Apron sink', category: 'sink', modelType: 'apronSink', mountType: 'slideIn' },
  { label: 'Refrigerator', category: 'fridge', modelType: 'fridge', mountType: 'underCounter' },
  { label: 'Single door', category: 'accessDoor', modelType: 'singleDoor', mountType: 'face' },
  { label: 'Double door', category: 'accessDoor', modelType: 'doubleDoor', mountType: 'face' },
  { label: 'Drawers', category: 'cabinet', modelType: 'drawerStack', mountType: 'face' },
  { label: 'Door and drawers', category: 'cabinet', modelType: 'doorDrawerCombo', mountType: 'face' },
  { label: 'Pull-out', category: 'cabinet', modelType: 'pullOut', mountType: 'face' },
  { label: 'Outlet', category: 'outlet', modelType: 'outlet', mountType: 'fixture' },
  { label: 'Gas shutoff', category: 'shutoff', modelType: 'gasShutoff', mountType: 'fixture' },
  { label: 'Electrical shutoff', category: 'shutoff', modelType: 'electricShutoff', mountType: 'fixture' },
  { label: 'Vent', category: 'vent', modelType: 'vent', mountType: 'fixture' },
];

export function getProductKindId({ modelType, mountType }: Omit<ProductKind, 'label'>): string {
  return `${modelType}-${mountType}`;
}

export function findProductKind(kindId: string): ProductKind | undefined {
  return PRODUCT_KINDS.find(kind => getProductKindId(kind) === kindId);
}
