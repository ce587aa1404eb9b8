import {
  getPlungeBox,
  getSectionItemGeometries,
  getSectionPlacements,
  type Box,
  type ItemGeometry,
  type Section,
} from '@patiowright/core';
import type { ScreenPoint } from '../camera/types';
import { expandBox, listStructureBoxes } from '../kitchen/boxes';
import { castSectionRay, intersectBox } from './rays';
import { getItemBox } from './selectionGeometry';
import type { KitchenSelection, ViewContext } from './types';

type PickVolume = { selection: KitchenSelection; box: Box };

// A margin makes a box project from the one around it, so that it is hit first. Fixtures are also too small to tap.
const PICK_MARGINS_IN = { plunge: 0.25, item: 0.75, fixture: 3 };

/** The nearest item, plunge area or section under `screenPoint`. */
export function pickSelection(context: ViewContext, screenPoint: ScreenPoint): KitchenSelection | null {
  const hits = getSectionPlacements(context.spec).flatMap(placement => {
    const ray = castSectionRay(context.pose, screenPoint, placement);
    return listPickVolumes(context, placement.section)
      .map(({ selection, box }) => ({ selection, fraction: intersectBox(ray, box) }))
      .filter(hit => Number.isFinite(hit.fraction));
  });
  return hits.sort((first, second) => first.fraction - second.fraction)[0]?.selection ?? null;
}

function listPickVolumes({ spec, catalog }: ViewContext, section: Section): PickVolume[] {
  const sectionId = section.id;
  const volumes = [
    ...listStructureBoxes(spec, section).map((box): PickVolume => ({ selection: { kind: 'section', sectionId }, box })),
    ...getSectionItemGeometries(section, spec.fuelType, catalog).map(getItemVolume),
  ];
  const plungeBox = getPlungeBox(section);
  if (plungeBox) {
    volumes.push({ selection: { kind: 'plunge', sectionId }, box: expandBox(plungeBox, PICK_MARGINS_IN.plunge) });
  }
  return volumes;
}

function getItemVolume(geometry: ItemGeometry): PickVolume {
  const marginIn = geometry.product.mountType === 'fixture' ? PICK_MARGINS_IN.fixture : PICK_MARGINS_IN.item;
  return { selection: { kind: 'item', itemId: geometry.item.id }, box: expandBox(getItemBox(geometry), marginIn) };
}
