import { useState } from 'react';
import type { AppThunk } from '../store/createAppStore';
import { useAppDispatch } from '../store/hooks';

type DeletionState = { isBusy?: boolean; error?: string };

/** Returns the props with which a ConfirmDialog runs `deletion`, which resolves to the user's error message, if any. */
export function useDeletion(
  deletion: AppThunk<Promise<string | undefined>>,
  onDeleted: () => void,
): DeletionState & { onConfirm: () => Promise<void> } {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<DeletionState>({});

  async function confirmDeletion(): Promise<void> {
    setState({ isBusy: true });
    const error = await dispatch(deletion);
    if (error) {
      setState({ error });
    } else {
      onDeleted();
    }
  }

  return { ...state, onConfirm: confirmDeletion };
}
