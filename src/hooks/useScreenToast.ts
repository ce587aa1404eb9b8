import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { ToastOptions } from '../components/toast/ToastContext';
import { useToast } from './useToast';

type ScreenToast = { showToast: (options: ToastOptions) => void; hideToast: () => void };

/** A toast that disappears when its screen loses focus. `hideToast` leaves any other toast alone. */
export function useScreenToast(): ScreenToast {
  const toast = useToast();
  const lastOptionsRef = useRef<ToastOptions>(null);

  const hideToast = useCallback(() => {
    if (lastOptionsRef.current) {
      toast.hideToast(lastOptionsRef.current);
      lastOptionsRef.current = null;
    }
  }, [toast]);
  useFocusEffect(useCallback(() => hideToast, [hideToast]));

  return {
    hideToast,
    showToast(options) {
      lastOptionsRef.current = options;
      toast.showToast(options);
    },
  };
}
