import type { Product } from '../catalog';
import { DEFAULT_FINISHES } from '../design';

/** A structural part has no substitute, and every new design starts with the default finishes. */
export function isRequiredPart({ category, sku }: Product): boolean {
  return category === 'structure' || Object.values(DEFAULT_FINISHES).includes(sku);
}
