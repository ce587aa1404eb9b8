import {
  getDistanceFromLeftIn,
  getPlungeBox,
  getProductLabel,
  getSpanWidthIn,
  type Box,
  type Catalog,
  type DesignSpec,
  type ItemGeometry,
  type Plunge,
  type Section,
  type SectionSide,
} from '@patiowright/core';
import { findSelectionGeometry } from '../../scene/interaction/selectionGeometry';
import type { DragTarget } from '../../scene/interaction/types';

/** The span of `box` is the footprint. */
type PartBase = { id: string; target: DragTarget; name: string; section: Section; box: Box };

export type ItemPart = PartBase & { kind: 'item'; geometry: ItemGeometry };
export type PlungePart = PartBase & { kind: 'plunge'; plunge: Plunge };

/** Something that the user moves along a section. */
export type MovablePart = ItemPart | PlungePart;

export function createItemPart(section: Section, geometry: ItemGeometry): ItemPart {
  const { item, product, occupiedBox } = geometry;
  return {
    kind: 'item',
    id: item.id,
    target: { kind: 'item', itemId: item.id },
    name: getProductLabel(product),
    section,
    box: occupiedBox,
    geometry,
  };
}

export function findPlungePart(section: Section): PlungePart | undefined {
  const { id: sectionId, plunge } = section;
  const box = getPlungeBox(section);
  return (
    plunge &&
    box && {
      kind: 'plunge',
      id: `${sectionId}-plunge`,
      target: { kind: 'plunge', sectionId },
      name: 'Plunge area',
      section,
      box,
      plunge,
    }
  );
}

export function findPart(spec: DesignSpec, target: DragTarget, catalog: Catalog): MovablePart | undefined {
  const geometry = findSelectionGeometry(target, spec, catalog);
  if (!geometry) {
    return undefined;
  }
  const { section } = geometry.placement;
  return geometry.itemGeometry ? createItemPart(section, geometry.itemGeometry) : findPlungePart(section);
}

/** Converts between a part's offset and its distance from the left end as seen from `side`, in either direction. */
export function convertOffsetForSide({ section, box }: MovablePart, offsetIn: number, side: SectionSide): number {
  return getDistanceFromLeftIn(section, { minX: offsetIn, maxX: offsetIn + getSpanWidthIn(box) }, side);
}

export function getOppositeSide(side: SectionSide): SectionSide {
  return side === 'front' ? 'back' : 'front';
}
