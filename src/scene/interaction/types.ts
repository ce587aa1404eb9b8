import type { Catalog, DesignSpec, SectionSide } from '@patiowright/core';
import type { CameraPose } from '../camera/types';

export type DragTarget = { kind: 'item'; itemId: string } | { kind: 'plunge'; sectionId: string };

export type KitchenSelection = DragTarget | { kind: 'section'; sectionId: string };

/** `offsetIn` is a whole inch within the section's end clearances: an item's `offsetIn` or a plunge's `startIn`. */
export type DragPosition = { sectionId: string; offsetIn: number; side: SectionSide };

/** `spec` is the unvalidated result of `previewCommand` for the current position of `target`. */
export type DragPreview = { target: DragTarget; spec: DesignSpec; isBlocked: boolean };

export type DragHandlers = {
  onStart: (target: DragTarget) => void;
  /** Called only when `position` differs from the previous one. */
  onMove: (target: DragTarget, position: DragPosition) => void;
  onEnd: (target: DragTarget, position: DragPosition) => void;
  onCancel: () => void;
};

/** A design as seen from a camera. */
export type ViewContext = { spec: DesignSpec; catalog: Catalog; pose: CameraPose };
