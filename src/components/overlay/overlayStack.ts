import { createContext, useContext, useId, useLayoutEffect, type Dispatch } from 'react';

/** The part of the window that an overlay covers, which a toast stays clear of. */
export type OverlayArea = { isCentered?: boolean; sheetHeight?: number; containsToast?: boolean; rightInset?: number };

type OverlayEntry = OverlayArea & { id: string; isModal: boolean };
type OverlayAction = { type: 'upsert'; entry: OverlayEntry } | { type: 'remove'; id: string };

/** The visible overlays, from bottom to top. */
export const OverlayStackContext = createContext<OverlayEntry[]>([]);
export const OverlayDispatchContext = createContext<Dispatch<OverlayAction> | null>(null);

export function reduceOverlayStack(stack: OverlayEntry[], action: OverlayAction): OverlayEntry[] {
  if (action.type === 'remove') {
    return stack.filter(entry => entry.id !== action.id);
  }
  if (stack.some(entry => entry.id === action.entry.id)) {
    return stack.map(entry => (entry.id === action.entry.id ? action.entry : entry));
  }
  return [...stack, action.entry];
}

type OverlayEntryOptions = Omit<OverlayEntry, 'id'> & { isVisible: boolean };

/** Keeps an overlay in the stack while it is visible, and reports whether a modal overlay is above it. */
export function useOverlayEntry({
  isVisible,
  isModal,
  isCentered,
  sheetHeight,
  containsToast,
  rightInset,
}: OverlayEntryOptions): {
  isCovered: boolean;
} {
  const id = useId();
  const stack = useContext(OverlayStackContext);
  const dispatch = useContext(OverlayDispatchContext);
  if (!dispatch) {
    throw new Error('useOverlayEntry must be called inside an OverlayProvider');
  }

  useLayoutEffect(() => {
    const entry = { id, isModal, isCentered, sheetHeight, containsToast, rightInset };
    dispatch(isVisible ? { type: 'upsert', entry } : { type: 'remove', id });
  }, [dispatch, id, isVisible, isModal, isCentered, sheetHeight, containsToast, rightInset]);
  useLayoutEffect(() => () => dispatch({ type: 'remove', id }), [dispatch, id]);

  const index = stack.findIndex(entry => entry.id === id);
  return { isCovered: index >= 0 && stack.slice(index + 1).some(entry => entry.isModal) };
}
