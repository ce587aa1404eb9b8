import { findPlaceableProduct, getPlaceableProduct, getProductNoun, type Catalog } from '../../catalog';
import type { CommandOfType } from '../commandSchema';
import { findItem, findSection, type ItemLocation } from '../lookup';
import type { DesignSpec } from '../schema';
import {
  DUPLICATE_ID_ERROR,
  UNKNOWN_ITEM_ERROR,
  UNKNOWN_PRODUCT_ERROR,
  UNKNOWN_SECTION_ERROR,
} from '../validation/referenceErrors';
import { omitField, omitItem, replaceSection, upsertItem, type Edit } from './edit';
import { findItemLimitError, placeItem, shiftPlungeToItem } from './placeItem';

type ItemCommand = CommandOfType<'moveItem' | 'replaceItem' | 'removeItem' | 'setCustomerSupplied'>;
type ItemEditContext = ItemLocation & { spec: DesignSpec; catalog: Catalog };

export function addItem(spec: DesignSpec, command: CommandOfType<'addItem'>, catalog: Catalog): Edit {
  const { sectionId, itemId, productSku, offsetIn, sideHint = 'front' } = command;
  const section = findSection(spec, sectionId);
  if (!section) {
    return { spec, error: UNKNOWN_SECTION_ERROR };
  }
  const product = findPlaceableProduct(catalog, productSku);
  if (!product) {
    return { spec, error: UNKNOWN_PRODUCT_ERROR };
  }
  const error = findItem(spec, itemId) ? DUPLICATE_ID_ERROR : findItemLimitError(section);
  if (error) {
    return { spec, error };
  }
  return placeItem(spec, { section, item: { id: itemId, productSku, sideHint }, product, offsetIn }, catalog);
}

export function editItem(spec: DesignSpec, command: ItemCommand, catalog: Catalog): Edit {
  const location = findItem(spec, command.itemId);
  if (!location) {
    return { spec, error: UNKNOWN_ITEM_ERROR };
  }
  const context = { ...location, spec, catalog };
  switch (command.type) {
    case 'moveItem':
      return command.sectionId === location.section.id
        ? moveWithinSection(context, command)
        : moveToOtherSection(context, command);
    case 'replaceItem':
      return replaceItem(context, command.productSku);
    case 'removeItem':
      return { spec: removeItem(context) };
    case 'setCustomerSupplied':
      return setCustomerSupplied(context, command.isCustomerSupplied);
  }
}

function moveWithinSection(
  { spec, section, item, catalog }: ItemEditContext,
  command: CommandOfType<'moveItem'>,
): Edit {
  const { offsetIn = item.offsetIn, sideHint = item.sideHint } = command;
  const movedItem = { ...item, offsetIn: Math.round(offsetIn), sideHint };
  const product = getPlaceableProduct(catalog, item.productSku);
  return { spec: replaceSection(spec, shiftPlungeToItem(upsertItem(section, movedItem), movedItem, product)) };
}

function moveToOtherSection(context: ItemEditContext, command: CommandOfType<'moveItem'>): Edit {
  const { spec, item, catalog } = context;
  const { sectionId, offsetIn, sideHint = item.sideHint } = command;
  const section = findSection(spec, sectionId);
  if (!section) {
    return { spec, error: UNKNOWN_SECTION_ERROR };
  }
  const error = findItemLimitError(section);
  if (error) {
    return { spec, error };
  }
  const product = getPlaceableProduct(catalog, item.productSku);
  return placeItem(removeItem(context), { section, item: { ...item, sideHint }, product, offsetIn }, catalog);
}

function replaceItem({ spec, section, item, catalog }: ItemEditContext, productSku: string): Edit {
  const product = findPlaceableProduct(catalog, productSku);
  if (!product) {
    return { spec, error: UNKNOWN_PRODUCT_ERROR };
  }
  const currentProduct = getPlaceableProduct(catalog, item.productSku);
  if (product.category !== currentProduct.category) {
    const message = `The ${getProductNoun(currentProduct)} can only be replaced with the same kind of product.`;
    return { spec, error: { code: 'categoryMismatch', message, sectionId: section.id, itemId: item.id } };
  }
  // The customer owns the current product, not its replacement, which must be priced and shipped.
  const replacement = productSku === item.productSku ? item : { ...omitField(item, 'isCustomerSupplied'), productSku };
  return placeItem(spec, { section, item: replacement, product, offsetIn: item.offsetIn }, catalog);
}

function removeItem({ spec, section, item }: ItemEditContext): DesignSpec {
  return replaceSection(spec, omitItem(section, item.id));
}

function setCustomerSupplied({ spec, section, item }: ItemEditContext, isCustomerSupplied: boolean): Edit {
  const updatedItem = isCustomerSupplied ? { ...item, isCustomerSupplied } : omitField(item, 'isCustomerSupplied');
  return { spec: replaceSection(spec, upsertItem(section, updatedItem)) };
}
