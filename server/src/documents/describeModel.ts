import { findProduct, FUEL_TYPE_LABELS, isPlaceableProduct, type QuoteLine } from '@patiowright/core';
import type { DocumentDesign } from './pdf/drawingPages';

/** A gas model exists in a version for each fuel, so its number is incomplete without the fuel. */
export function describeModel({ sku = '' }: QuoteLine, { spec, catalog }: DocumentDesign): string {
  const product = findProduct(catalog, sku);
  if (!product || !isPlaceableProduct(product)) {
    return '';
  }
  const { modelNumber, needsGas } = product;
  // `modelNumber` often identifies the natural gas version, as in BLZ-3LBM-NG.
  if (modelNumber && needsGas && spec.fuelType === 'propane') {
    return `Propane version of ${modelNumber}`;
  }
  return [modelNumber, needsGas && FUEL_TYPE_LABELS[spec.fuelType]].filter(Boolean).join(' · ');
}
