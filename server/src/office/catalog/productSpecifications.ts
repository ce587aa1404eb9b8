import {
  formatQuantity,
  getCutoutSize,
  getProductLabel,
  hasCutout,
  isPlaceableProduct,
  isPricedPerFoot,
  type PlaceableProduct,
  type Product,
  type Specification,
} from '@patiowright/core';
import { CATEGORY_LABELS, formatSize } from './labels';

function describeGas({ needsGas, btuPerHour }: PlaceableProduct): string {
  if (!needsGas) {
    return 'Not needed';
  }
  return btuPerHour ? `${formatQuantity(btuPerHour)} BTU per hour` : 'Needed';
}

export function listProductSpecifications(product: Product): Specification[] {
  if (!isPlaceableProduct(product)) {
    return [
      { label: 'SKU', value: product.sku },
      { label: 'Type', value: CATEGORY_LABELS[product.category] },
      { label: 'Pricing', value: isPricedPerFoot(product) ? 'Per foot' : 'Per item' },
    ];
  }
  return [
    { label: 'SKU', value: product.sku },
    { label: 'Type', value: getProductLabel(product) },
    { label: 'Brand', value: product.brand },
    { label: 'Model number', value: product.modelNumber ?? 'None' },
    { label: 'Outer size, W × D × H', value: formatSize(product) },
    { label: 'Cut-out, W × D × H', value: hasCutout(product) ? formatSize(getCutoutSize(product)) : 'None' },
    { label: 'Gas', value: describeGas(product) },
    { label: 'Power', value: product.needsPower ? 'Needs an outlet' : 'Not needed' },
  ];
}
