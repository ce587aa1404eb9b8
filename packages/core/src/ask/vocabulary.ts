import { listActivePlaceableProducts, type Catalog } from '../catalog';

const TRADE_TERMS = ['backsplash', 'kamado', 'ledgestone', 'overhang', 'plunge area'];

/** Returns the words that speech recognition is unlikely to know. */
export function listDictationVocabulary(catalog: Catalog): string[] {
  const brands = new Set(listActivePlaceableProducts(catalog).map(product => product.brand));
  return [...brands, ...TRADE_TERMS];
}
