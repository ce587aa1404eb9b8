import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useToast } from '../../hooks/useToast';

type ToastControls = ReturnType<typeof useToast>;

/** A toast whose action suits only the design as it is now. `hideToast` leaves any other screen's toast alone. */
export function useEditToast(): ToastControls {
  const toast = useToast();
  const hasShownToastRef = useRef(false);

  const hideToast = useCallback(() => {
    if (hasShownToastRef.current) {
      hasShownToastRef.current = false;
      toast.hideToast();
    }
  }, [toast]);
  useFocusEffect(useCallback(() => hideToast, [hideToast]));

  return {
    hideToast,
    showToast(options) {
      hasShownToastRef.current = true;
      toast.showToast(options);
    },
  };
}
