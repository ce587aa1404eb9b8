import { findSection, getElevationLayers, type DesignSpec, type Section, type SectionSide } from '@patiowright/core';
import { useEffect, useState, type RefObject } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { findSelectionGeometry } from '../../scene/interaction/selectionGeometry';
import type { KitchenSelection } from '../../scene/interaction/types';
import type { KitchenViewHandle } from '../../scene/view/types';
import { findPart, getOppositeSide, type MovablePart } from './parts';

export type Selection = {
  /** The section and the side that the elevation shows. Both follow `part` when it moves. */
  section: Section;
  side: SectionSide;
  part: MovablePart | undefined;
  /** What the user picked: `part`, the whole section, or nothing. */
  target: KitchenSelection | null;
  /** Null deselects the part and keeps its section. */
  selectTarget: (target: KitchenSelection | null) => void;
  /** Selects `target` and turns the camera to it. */
  revealTarget: (target: KitchenSelection) => void;
  revealOppositeSide: () => void;
};

type SelectionState = {
  sectionId: string;
  side: SectionSide;
  target: KitchenSelection | null;
  shouldTurnCamera: boolean;
};

export function useSelection(spec: DesignSpec, viewRef: RefObject<KitchenViewHandle | null>): Selection {
  const catalog = useCatalog();
  const [state, setState] = useState<SelectionState>({
    sectionId: spec.sections[0].id,
    side: 'front',
    target: null,
    shouldTurnCamera: false,
  });

  const part = state.target && state.target.kind !== 'section' ? findPart(spec, state.target, catalog) : undefined;
  const section = part?.section ?? findSection(spec, state.sectionId) ?? spec.sections[0];
  const side = isVisibleFrom(part, state.side) ? state.side : getOppositeSide(state.side);
  const target = state.target && findSelectionGeometry(state.target, spec, catalog) ? state.target : null;
  // Stored, so that the elevation stays where a part was last shown after the part is removed.
  if (section.id !== state.sectionId || side !== state.side || target !== state.target) {
    setState({ ...state, sectionId: section.id, side, target });
  }

  useEffect(() => {
    if (state.shouldTurnCamera) {
      viewRef.current?.showSectionSide(state.sectionId, state.side);
    }
  }, [state, viewRef]);

  return {
    section,
    side,
    part,
    target,
    selectTarget: nextTarget =>
      setState(previous => ({ ...applyTarget(previous, nextTarget), shouldTurnCamera: false })),
    revealTarget: nextTarget =>
      setState(previous => ({ ...applyTarget(previous, nextTarget), shouldTurnCamera: true })),
    revealOppositeSide: () =>
      setState({ sectionId: section.id, side: getOppositeSide(side), target: null, shouldTurnCamera: true }),
  };
}

function applyTarget(state: SelectionState, target: KitchenSelection | null): SelectionState {
  return { ...state, target, sectionId: target?.kind === 'section' ? target.sectionId : state.sectionId };
}

function isVisibleFrom(part: MovablePart | undefined, side: SectionSide): boolean {
  return part?.kind !== 'item' || getElevationLayers([part.geometry], part.section, side).foreground.length > 0;
}
