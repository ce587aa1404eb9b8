import { findProduct, type Catalog } from '../../catalog';
import type { DesignIssue } from '../issue';
import type { Finishes } from '../schema';

export const UNKNOWN_SECTION_ERROR: DesignIssue = {
  code: 'unknownSection',
  message: 'That section isn’t in this design.',
};
export const UNKNOWN_ITEM_ERROR: DesignIssue = { code: 'unknownItem', message: 'That item isn’t in this design.' };
export const UNKNOWN_PRODUCT_ERROR: DesignIssue = {
  code: 'unknownProduct',
  message: 'That product isn’t in the catalog.',
};
export const DUPLICATE_ID_ERROR: DesignIssue = {
  code: 'duplicateId',
  message: 'The same item or section can’t be in a design twice.',
};

export function findFinishError(finishes: Finishes, catalog: Catalog): DesignIssue | undefined {
  const areFinishesKnown =
    findProduct(catalog, finishes.countertopId)?.category === 'countertop' &&
    findProduct(catalog, finishes.sidingId)?.category === 'siding' &&
    findProduct(catalog, finishes.trimId)?.category === 'trim' &&
    catalog.colors.some(color => color.id === finishes.colorId);
  return areFinishesKnown ? undefined : { code: 'unknownFinish', message: 'That finish isn’t in the catalog.' };
}
