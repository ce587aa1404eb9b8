import type { Catalog, Color, Part, PartCategory, PlaceableProduct, Product } from './schema';

// A drag step looks up every item of a section, so each catalog is indexed once.
const productIndexByCatalog = new WeakMap<Catalog, Map<string, Product>>();

export function findProduct(catalog: Catalog, sku: string): Product | undefined {
  let productIndex = productIndexByCatalog.get(catalog);
  if (!productIndex) {
    productIndex = new Map(catalog.products.map(product => [product.sku, product]));
    productIndexByCatalog.set(catalog, productIndex);
  }
  return productIndex.get(sku);
}

export function isPlaceableProduct(product: Product): product is PlaceableProduct {
  return 'mountType' in product;
}

export function findPlaceableProduct(catalog: Catalog, sku: string): PlaceableProduct | undefined {
  const product = findProduct(catalog, sku);
  return product && isPlaceableProduct(product) ? product : undefined;
}

export function listActivePlaceableProducts(catalog: Catalog): PlaceableProduct[] {
  return catalog.products.filter(isPlaceableProduct).filter(product => product.active);
}

export function getPlaceableProduct(catalog: Catalog, sku: string): PlaceableProduct {
  const product = findPlaceableProduct(catalog, sku);
  if (!product) {
    throw new RangeError(`sku must name a placeable product in the catalog, received ${sku}`);
  }
  return product;
}

export function getPart(catalog: Catalog, sku: string): Part {
  const product = findProduct(catalog, sku);
  if (!product || isPlaceableProduct(product)) {
    throw new RangeError(`sku must name a part in the catalog, received ${sku}`);
  }
  return product;
}

export function listActiveParts(catalog: Catalog, category: PartCategory): Part[] {
  return catalog.products.filter((product): product is Part => product.category === category && product.active);
}

export function getColor(catalog: Catalog, colorId: string): Color {
  const color = catalog.colors.find(candidate => candidate.id === colorId);
  if (!color) {
    throw new RangeError(`colorId must name a color in the catalog, received ${colorId}`);
  }
  return color;
}
