import {
  formatProductTitle,
  getPart,
  getUnitPriceCents,
  listActiveParts,
  listActivePlaceableProducts,
  type Catalog,
  type Part,
  type PlaceableProduct,
} from '../../catalog';
import { getItemReference, type CheckedDesign, type Finding } from './check';

const FINISH_PART_KEYS = ['countertopId', 'sidingId', 'trimId'] as const;

export function checkDiscontinuedItems({ items, catalog }: CheckedDesign): Finding[] {
  return items
    .filter(({ item, product }) => !product.active && !item.isCustomerSupplied)
    .map(subject => ({
      code: 'discontinuedProduct',
      message: `The ${formatProductTitle(subject.product)} is discontinued.`,
      ...getItemReference(subject),
      listFixes: () =>
        listSimilarProducts(subject.product, catalog).map(product => ({
          label: `Use ${formatProductTitle(product)}`,
          commands: [{ type: 'replaceItem', itemId: subject.item.id, productSku: product.sku }],
        })),
    }));
}

export function checkDiscontinuedFinishes({ spec, catalog }: CheckedDesign): Finding[] {
  return FINISH_PART_KEYS.flatMap(finishKey => {
    const part = getPart(catalog, spec.finishes[finishKey]);
    if (part.active) {
      return [];
    }
    return {
      code: 'discontinuedProduct',
      message: `The ${part.name.toLowerCase()} finish is discontinued.`,
      listFixes: () =>
        listSimilarParts(part, catalog).map(({ sku, name }) => ({
          label: `Use ${name.toLowerCase()}`,
          commands: [{ type: 'setFinishes', [finishKey]: sku }],
        })),
    };
  });
}

/** The active products of the same kind, nearest in width first. */
function listSimilarProducts({ modelType, widthIn }: PlaceableProduct, catalog: Catalog): PlaceableProduct[] {
  return listActivePlaceableProducts(catalog)
    .filter(product => product.modelType === modelType)
    .sort((first, second) => Math.abs(first.widthIn - widthIn) - Math.abs(second.widthIn - widthIn));
}

/** The active parts of the same category, nearest in price first. */
function listSimilarParts(part: Part, catalog: Catalog): Part[] {
  const getPriceGapCents = (other: Part) => Math.abs(getUnitPriceCents(other) - getUnitPriceCents(part));
  return listActiveParts(catalog, part.category).sort(
    (first, second) => getPriceGapCents(first) - getPriceGapCents(second),
  );
}
