import { useCallback } from 'react';
import { STORAGE_SAVE_ERROR } from '../store/drafts/draft';
import { useToast } from './useToast';

/** Returns the function that reports a save which the device could not store. */
export function useStorageErrorToast(): (onRetry: () => void) => void {
  const { showToast } = useToast();
  return useCallback(
    onRetry =>
      showToast({
        message: `Not saved. ${STORAGE_SAVE_ERROR.message}`,
        tone: 'error',
        action: { label: 'Retry', onPress: onRetry },
      }),
    [showToast],
  );
}
