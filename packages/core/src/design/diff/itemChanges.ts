import { formatProductTitle, getPlaceableProduct, getProductLabel, getProductNoun, type Catalog } from '../../catalog';
import { getDistanceFromLeftIn, getSectionItemGeometries, isTopMounted, overlapsInWidth } from '../../geometry';
import { formatInches } from '../../units';
import { omitItem, upsertItem } from '../commands/edit';
import { getSectionTitle } from '../labels';
import { findItem, type ItemLocation } from '../lookup';
import type { DesignSpec, PlacedItem } from '../schema';
import type { ChangeDescription, ChangeStep } from './changeStep';

type DescribedItem = ItemLocation & { spec: DesignSpec; catalog: Catalog };

/** Reports each item at most once. */
export function listItemSteps(before: DesignSpec, after: DesignSpec, catalog: Catalog): ChangeStep[] {
  const removalSteps = listDescribedItems(before, catalog)
    .filter(subject => !findSameItem(after, subject))
    .map(createRemovalStep);
  const updateSteps = listDescribedItems(after, catalog).flatMap(subject => {
    const { section, item } = subject;
    const description = describeUpdate(findSameItem(before, subject), subject);
    const applyChange = (spec: DesignSpec) => setPricedItem(spec, item);
    return description ? { ...description, sectionId: section.id, itemId: item.id, applyChange } : [];
  });
  return [...removalSteps, ...updateSteps];
}

function listDescribedItems(spec: DesignSpec, catalog: Catalog): DescribedItem[] {
  return spec.sections.flatMap(section => section.items.map(item => ({ spec, catalog, section, item })));
}

/** The id of a removed item can be reused, so an item of another category is another item. */
function findSameItem(otherSpec: DesignSpec, { item, catalog }: DescribedItem): ItemLocation | undefined {
  const getCategory = ({ productSku }: PlacedItem) => getPlaceableProduct(catalog, productSku).category;
  const location = findItem(otherSpec, item.id);
  return location && getCategory(location.item) === getCategory(item) ? location : undefined;
}

function createRemovalStep({ spec, catalog, section, item }: DescribedItem): ChangeStep {
  return {
    kind: 'removed',
    title: `${getProductLabel(getPlaceableProduct(catalog, item.productSku))} removed`,
    detail: getSectionTitle(spec, section),
    sectionId: section.id,
    itemId: item.id,
    applyChange: pricedSpec => removePricedItem(pricedSpec, item.id),
  };
}

function describeUpdate(previous: ItemLocation | undefined, subject: DescribedItem): ChangeDescription | undefined {
  const { catalog, section, item } = subject;
  const product = getPlaceableProduct(catalog, item.productSku);
  const label = getProductLabel(product);
  if (!previous) {
    return { kind: 'added', title: label, detail: describePosition(subject) };
  }
  if (previous.item.productSku !== item.productSku) {
    const previousProduct = getPlaceableProduct(catalog, previous.item.productSku);
    return {
      kind: 'changed',
      title: `${label} replaced`,
      detail: `${formatProductTitle(previousProduct)} → ${formatProductTitle(product)}`,
    };
  }
  if (Boolean(previous.item.isCustomerSupplied) !== Boolean(item.isCustomerSupplied)) {
    return {
      kind: 'changed',
      title: label,
      detail: item.isCustomerSupplied ? 'Already owned' : 'Included in the price',
    };
  }
  const hasMoved =
    previous.section.id !== section.id ||
    previous.item.offsetIn !== item.offsetIn ||
    previous.item.sideHint !== item.sideHint;
  return hasMoved ? { kind: 'moved', title: `${label} moved`, detail: describePosition(subject) } : undefined;
}

/** Returns a text such as "Left section, 47″ from the left" or "Left section, back, under the sink". */
function describePosition({ spec, catalog, section, item }: DescribedItem): string {
  const geometries = getSectionItemGeometries(section, spec.fuelType, catalog);
  const { product, occupiedBox } = geometries[section.items.indexOf(item)];
  const itemAbove = geometries.find(
    other => isTopMounted(other.product) && overlapsInWidth(occupiedBox, other.occupiedBox),
  );
  const position =
    itemAbove && product.mountType === 'face'
      ? `under the ${getProductNoun(itemAbove.product)}`
      : `${formatInches(getDistanceFromLeftIn(section, occupiedBox, item.sideHint))} from the left`;
  return `${getSectionTitle(spec, section)}, ${item.sideHint === 'back' ? 'back, ' : ''}${position}`;
}

function removePricedItem(spec: DesignSpec, itemId: string): DesignSpec {
  return { ...spec, sections: spec.sections.map(section => omitItem(section, itemId)) };
}

/** An item's price does not depend on its section, so it goes on the first. */
function setPricedItem(spec: DesignSpec, item: PlacedItem): DesignSpec {
  const [firstSection, ...laterSections] = removePricedItem(spec, item.id).sections;
  return { ...spec, sections: [upsertItem(firstSection, item), ...laterSections] };
}
