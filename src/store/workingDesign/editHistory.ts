import type { DesignSpec } from '@patiowright/core';
import isEqual from 'fast-deep-equal';
import { MAX_UNDO_STEP_COUNT } from '../../constants/saving';

/** The last spec of each stack is the one nearest to the working spec. */
type HistoryStacks = { undoStack: DesignSpec[]; redoStack: DesignSpec[] };

export type EditHistory = HistoryStacks & {
  /** The spec and the stacks from before the latest gesture. */
  gestureStart?: HistoryStacks & { gestureId: string | undefined; spec: DesignSpec };
};

export type Edit = { previousSpec: DesignSpec; spec: DesignSpec; gestureId?: string };

export const EMPTY_HISTORY: EditHistory = { undoStack: [], redoStack: [] };

/** Edits that share a `gestureId` form one step, and a gesture that ends on its first spec forms none. */
export function recordEdit(history: EditHistory, { previousSpec, spec, gestureId }: Edit): EditHistory {
  const gestureStart =
    gestureId !== undefined && history.gestureStart?.gestureId === gestureId
      ? history.gestureStart
      : { gestureId, spec: previousSpec, undoStack: history.undoStack, redoStack: history.redoStack };

  if (isEqual(spec, gestureStart.spec)) {
    return { gestureStart, undoStack: gestureStart.undoStack, redoStack: gestureStart.redoStack };
  }
  const undoStack = [...gestureStart.undoStack, gestureStart.spec].slice(-MAX_UNDO_STEP_COUNT);
  return { gestureStart, undoStack, redoStack: [] };
}

export function recordUndo({ undoStack, redoStack }: EditHistory, workingSpec: DesignSpec): EditHistory {
  return { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, workingSpec] };
}

export function recordRedo({ undoStack, redoStack }: EditHistory, workingSpec: DesignSpec): EditHistory {
  return { undoStack: [...undoStack, workingSpec], redoStack: redoStack.slice(0, -1) };
}
