import { getProductNoun, listActivePlaceableProducts } from '../../catalog';
import { getSharedWidthIn, getSpanWidthIn, isTopMounted, type ItemGeometry } from '../../geometry';
import { createItemId } from '../defaults';
import { createFix, createMoveStep } from '../fixes/fixStep';
import type { SuggestedFix } from '../issue';
import { SECTION_SIDES } from '../schema';
import { getItemReference, type CheckedDesign, type CheckedItem, type Finding } from './check';
import { findAddCommand, findOffsetNearAppliance } from './findAddCommand';

export function checkAccessDoors(design: CheckedDesign): Finding[] {
  return design.items
    .filter(({ product }) => product.category === 'grill' || product.category === 'sink')
    .filter(appliance => !appliance.context.geometries.some(other => isDoorBelow(other, appliance)))
    .map(appliance => ({
      code: 'missingAccessDoor',
      message: `The ${getProductNoun(appliance.product)} needs an access door below it.`,
      ...getItemReference(appliance),
      listFixes: () => [...listDoorMoveFixes(appliance), ...listDoorAdditionFixes(appliance, design)],
    }));
}

/** A door gives access only if it and the appliance share at least half of the narrower one's width. */
function isDoorBelow({ product, occupiedBox }: ItemGeometry, appliance: ItemGeometry): boolean {
  const isDoor = product.category === 'accessDoor' || product.modelType === 'doorDrawerCombo';
  const narrowerWidthIn = Math.min(getSpanWidthIn(occupiedBox), getSpanWidthIn(appliance.occupiedBox));
  return isDoor && getSharedWidthIn(occupiedBox, appliance.occupiedBox) >= narrowerWidthIn / 2;
}

/** Moves a door of the same section that is below no appliance. */
function listDoorMoveFixes(appliance: CheckedItem): SuggestedFix[] {
  const { context } = appliance;
  const appliances = context.geometries.filter(({ product }) => isTopMounted(product));
  const unusedDoor = context.geometries.find(
    door => door.product.category === 'accessDoor' && !appliances.some(other => isDoorBelow(door, other)),
  );
  if (!unusedDoor) {
    return [];
  }
  const { item, product } = unusedDoor;
  const offsetIn = findOffsetNearAppliance(
    {
      itemId: item.id,
      product,
      sideHint: item.sideHint,
      appliance,
      isAcceptable: door => isDoorBelow(door, appliance),
    },
    context,
  );
  return offsetIn === undefined ? [] : [createFix([createMoveStep(context.section, unusedDoor, offsetIn)])];
}

/** Prefers the front, and the door whose width is nearest to the appliance's. */
function listDoorAdditionFixes(appliance: CheckedItem, { spec, catalog }: CheckedDesign): SuggestedFix[] {
  const { widthIn } = appliance.product;
  const doors = listActivePlaceableProducts(catalog)
    .filter(product => product.category === 'accessDoor')
    .sort((first, second) => Math.abs(first.widthIn - widthIn) - Math.abs(second.widthIn - widthIn));
  const request = {
    itemId: createItemId(spec),
    appliance,
    isAcceptable: (door: ItemGeometry) => isDoorBelow(door, appliance),
  };
  return SECTION_SIDES.flatMap(sideHint =>
    doors.flatMap(product => {
      const command = findAddCommand({ ...request, product, sideHint }, appliance.context);
      return command ? { label: sideHint === 'front' ? 'Add door' : 'Add door on the back', commands: [command] } : [];
    }),
  );
}
