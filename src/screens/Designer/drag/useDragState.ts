import { useSyncExternalStore } from 'react';
import type { DragController, DragState } from './DragController';

/** Re-renders the caller on every step of a drag, so only a component that shows the drag calls it. */
export function useDragState(drag: DragController): DragState | null {
  return useSyncExternalStore(drag.subscribe, drag.getState);
}
