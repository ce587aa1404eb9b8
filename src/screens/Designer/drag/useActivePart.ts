import type { DesignIssue, DesignSpec } from '@patiowright/core';
import { useCatalog } from '../../../hooks/useCatalog';
import { findPart, type MovablePart } from '../parts';
import type { Workspace } from '../useWorkspace';
import { useDragState } from './useDragState';

type ActivePart = { spec: DesignSpec; part: MovablePart | undefined; error?: DesignIssue };

/** The dragged part at its previewed position, or else the selected part. `spec` is the design that holds it. */
export function useActivePart({ editor, selection, drag }: Workspace): ActivePart {
  const catalog = useCatalog();
  const dragState = useDragState(drag);
  if (!dragState) {
    return { spec: editor.spec, part: selection.part };
  }
  const { spec, target, error } = dragState;
  return { spec, part: findPart(spec, target, catalog), error };
}
