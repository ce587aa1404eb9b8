import {
  findSection,
  getElevationLayers,
  type Catalog,
  type DesignSpec,
  type Section,
  type SectionSide,
} from '@patiowright/core';
import { useEffect, useState, type RefObject } from 'react';
import { shallowEqual } from 'react-redux';
import { findSelectionGeometry } from '../../scene/interaction/selectionGeometry';
import type { KitchenSelection } from '../../scene/interaction/types';
import type { KitchenViewHandle } from '../../scene/view/types';
import { selectCatalog } from '../../store/api/catalogApi';
import { selectWorkingSpec } from '../../store/designs/designSelectors';
import { useAppSelector } from '../../store/hooks';
import { findPart, getOppositeSide, type MovablePart } from './parts';

type SelectionKey = {
  /** The section and the side that the elevation shows. Both follow the selected part when it moves. */
  sectionId: string;
  side: SectionSide;
  /** What the user picked: a part, the whole section, or nothing. */
  target: KitchenSelection | null;
};

export type SelectionControls = SelectionKey & {
  /** Null deselects the part and keeps its section. */
  selectTarget: (target: KitchenSelection | null) => void;
  /** Selects `target` and turns the camera to it. */
  revealTarget: (target: KitchenSelection) => void;
  revealOppositeSide: () => void;
};

type ResolvedSelection = SelectionKey & { section: Section; part: MovablePart | undefined };

export type Selection = SelectionControls & ResolvedSelection;

type SelectionState = SelectionKey & { shouldTurnCamera: boolean };

/** An edit re-renders the caller only if it removes the selection or moves it to another section or side. */
export function useSelection(designId: string, viewRef: RefObject<KitchenViewHandle | null>): SelectionControls {
  const firstSectionId = useAppSelector(rootState => selectWorkingSpec(rootState, designId).sections[0].id);
  const [state, setState] = useState<SelectionState>({
    sectionId: firstSectionId,
    side: 'front',
    target: null,
    shouldTurnCamera: false,
  });

  const { sectionId, side, target } = useAppSelector((rootState): SelectionKey => {
    const selection = resolveSelection(state, selectWorkingSpec(rootState, designId), selectCatalog(rootState));
    return { sectionId: selection.sectionId, side: selection.side, target: selection.target };
  }, shallowEqual);
  // Stored, so that the elevation stays where a part was last shown after the part is removed.
  if (sectionId !== state.sectionId || side !== state.side || target !== state.target) {
    setState({ ...state, sectionId, side, target });
  }

  useEffect(() => {
    if (state.shouldTurnCamera) {
      viewRef.current?.showSectionSide(state.sectionId, state.side);
    }
  }, [state, viewRef]);

  return {
    sectionId,
    side,
    target,
    selectTarget: nextTarget =>
      setState(previous => ({ ...applyTarget(previous, nextTarget), shouldTurnCamera: false })),
    revealTarget: nextTarget =>
      setState(previous => ({ ...applyTarget(previous, nextTarget), shouldTurnCamera: true })),
    revealOppositeSide: () =>
      setState({ sectionId, side: getOppositeSide(side), target: null, shouldTurnCamera: true }),
  };
}

export function resolveSelection(key: SelectionKey, spec: DesignSpec, catalog: Catalog): ResolvedSelection {
  const part = key.target && key.target.kind !== 'section' ? findPart(spec, key.target, catalog) : undefined;
  const section = part?.section ?? findSection(spec, key.sectionId) ?? spec.sections[0];
  const side = isVisibleFrom(part, key.side) ? key.side : getOppositeSide(key.side);
  const target = key.target && (part || findSelectionGeometry(key.target, spec, catalog)) ? key.target : null;
  return { sectionId: section.id, section, side, part, target };
}

function applyTarget(state: SelectionState, target: KitchenSelection | null): SelectionState {
  return { ...state, target, sectionId: target?.kind === 'section' ? target.sectionId : state.sectionId };
}

function isVisibleFrom(part: MovablePart | undefined, side: SectionSide): boolean {
  return part?.kind !== 'item' || getElevationLayers([part.geometry], part.section, side).foreground.length > 0;
}
