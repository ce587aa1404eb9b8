import { findSection, getElevationLayers, type DesignSpec, type Section, type SectionSide } from '@patiowright/core';
import isEqual from 'fast-deep-equal';
import { useEffect, useState, type RefObject } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import type { DragTarget, KitchenSelection } from '../../scene/interaction/types';
import type { KitchenViewHandle } from '../../scene/view/types';
import { findPart, getOppositeSide, type MovablePart } from './parts';

export type Selection = {
  /** The section and the side that the elevation shows. Both follow `part` when it moves. */
  section: Section;
  side: SectionSide;
  part: MovablePart | undefined;
  /** Null deselects the part and keeps its section. */
  selectTarget: (target: KitchenSelection | null) => void;
  /** Selects `target` and turns the camera to it. */
  revealTarget: (target: KitchenSelection) => void;
  revealOppositeSide: () => void;
};

type SelectionState = { sectionId: string; side: SectionSide; target?: DragTarget; shouldTurnCamera: boolean };

export function useSelection(spec: DesignSpec, viewRef: RefObject<KitchenViewHandle | null>): Selection {
  const catalog = useCatalog();
  const [state, setState] = useState<SelectionState>({
    sectionId: spec.sections[0].id,
    side: 'front',
    shouldTurnCamera: false,
  });

  const part = state.target && findPart(spec, state.target, catalog);
  const section = part?.section ?? findSection(spec, state.sectionId) ?? spec.sections[0];
  const side = isVisibleFrom(part, state.side) ? state.side : getOppositeSide(state.side);
  // Stored, so that the elevation stays where a part was last shown after the part is removed.
  if (!isEqual([section.id, side, part?.target], [state.sectionId, state.side, state.target])) {
    setState({ ...state, sectionId: section.id, side, target: part?.target });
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
    selectTarget: target => setState(previous => ({ ...applyTarget(previous, target), shouldTurnCamera: false })),
    revealTarget: target => setState(previous => ({ ...applyTarget(previous, target), shouldTurnCamera: true })),
    revealOppositeSide: () => setState({ sectionId: section.id, side: getOppositeSide(side), shouldTurnCamera: true }),
  };
}

function applyTarget(state: SelectionState, target: KitchenSelection | null): SelectionState {
  if (target?.kind === 'section') {
    return { ...state, sectionId: target.sectionId, target: undefined };
  }
  return { ...state, target: target ?? undefined };
}

function isVisibleFrom(part: MovablePart | undefined, side: SectionSide): boolean {
  return part?.kind !== 'item' || getElevationLayers([part.geometry], part.section, side).foreground.length > 0;
}
