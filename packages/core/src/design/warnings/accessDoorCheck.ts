import { getProductNoun, listActivePlaceableProducts } from '../../catalog';
import { overlapsInWidth, type ItemGeometry } from '../../geometry';
import { createItemId } from '../defaults';
import type { SuggestedFix } from '../issue';
import { SECTION_SIDES } from '../schema';
import { getItemReference, type CheckedDesign, type CheckedItem, type Finding } from './check';
import { findAddCommand } from './findAddCommand';

export function checkAccessDoors(design: CheckedDesign): Finding[] {
  return design.items
    .filter(({ product }) => product.category === 'grill' || product.category === 'sink')
    .filter(appliance => !appliance.context.geometries.some(other => isDoorBelow(other, appliance)))
    .map(appliance => ({
      code: 'missingAccessDoor',
      message: `The ${getProductNoun(appliance.product)} needs an access door below it.`,
      ...getItemReference(appliance),
      listFixes: () => listDoorFixes(appliance, design),
    }));
}

function isDoorBelow({ product, occupiedBox }: ItemGeometry, appliance: ItemGeometry): boolean {
  const isDoor = product.category === 'accessDoor' || product.modelType === 'doorDrawerCombo';
  return isDoor && overlapsInWidth(occupiedBox, appliance.occupiedBox);
}

/** Prefers the front, and the door whose width is nearest to the appliance's. */
function listDoorFixes(appliance: CheckedItem, { spec, catalog }: CheckedDesign): SuggestedFix[] {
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
