import { createContext, useContext, useId, useLayoutEffect, type Dispatch } from 'react';

type OverlayEntry = { id: string; isModal: boolean; sheetHeight: number; hasFooter?: boolean };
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
export function useOverlayEntry({ isVisible, isModal, sheetHeight, hasFooter }: OverlayEntryOptions): {
  isCovered: boolean;
} {
  const id = useId();
  const stack = useContext(OverlayStackContext);
  const dispatch = useContext(OverlayDispatchContext);
  if (!dispatch) {
    throw new Error('useOverlayEntry must be called inside an OverlayProvider');
  }

  useLayoutEffect(() => {
    dispatch(isVisible ? { type: 'upsert', entry: { id, isModal, sheetHeight, hasFooter } } : { type: 'remove', id });
  }, [dispatch, id, isVisible, isModal, sheetHeight, hasFooter]);
  useLayoutEffect(() => () => dispatch({ type: 'remove', id }), [dispatch, id]);

  const index = stack.findIndex(entry => entry.id === id);
  return { isCovered: index >= 0 && stack.slice(index + 1).some(entry => entry.isModal) };
}
